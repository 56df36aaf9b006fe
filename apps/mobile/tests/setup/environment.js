const ReactNativeEnvironment = require(require("jest-expo/jest-preset").testEnvironment)

/** Keeps Node's network classes, which the preset replaces with ones that send nothing. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.nodeNetworkGlobals = { fetch, Request, Response, Headers, FormData, Blob, URL }
  }
}
