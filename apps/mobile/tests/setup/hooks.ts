import { runCleanups } from "../cleanup"

Object.assign(globalThis, globalThis.nodeNetworkGlobals)

// React captures a stack for each element, which is slow at Jest's default depth of 100.
Error.stackTraceLimit = 10

beforeEach(() => {
  // A real server's responses update the app at moments that no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})

afterEach(runCleanups)

// react-native-drawer-layout probes this deprecated export on import. Other warnings still print.
const printWarning = console.warn
console.warn = (message, ...details) => {
  if (!String(message).startsWith("InteractionManager has")) printWarning(message, ...details)
}
