export { startSandbox as default } from "../testing/sandbox"
