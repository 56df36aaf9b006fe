import { StorageError } from "@/sync/member-storage"

import { TestPhone } from "../phone/test-phone"
import { waitUntilIdle } from "../sync-driver"
import { createDeferred } from "../wait"

const API_HEADERS = { "X-Corbel-Api": "1" }

function buildErrorResponse(status) {
  return Response.json({ code: "injected" }, { status, headers: API_HEADERS })
}

/** Each fault intercepts one request. */
export const NETWORK_FAULTS = {
  dropResponse: (sendRequest) => sendRequest().then(() => Promise.reject(new Error("Dropped"))),
  duplicateRequest: (sendRequest) =>
    Promise.all([sendRequest(), sendRequest()]).then(([, last]) => last),
  failBeforeCommit: async () => buildErrorResponse(503),
  failAfterCommit: (sendRequest) => sendRequest().then(() => buildErrorResponse(500)),
  refuseToken: async () => buildErrorResponse(401),
}

/** A member's phone that runs the real sync code, with faults at chosen requests and writes. */
export class FaultyPhone {
  /** One entry for each coming request: a fault's name, or undefined for none. */
  networkFaults = []
  /** One entry for each coming storage write: "fail", "kill", or undefined for neither. */
  storageFaults = []
  requestsInFlight = new Set()

  static async create(member, onResponseBody) {
    const faultyPhone = new FaultyPhone(await TestPhone.createSignedIn(member), onResponseBody)
    await faultyPhone.restartProcess()
    await faultyPhone.waitUntilIdle()
    return faultyPhone
  }

  constructor(phone, onResponseBody) {
    this.phone = phone
    const { fetch } = phone.network
    phone.network.fetch = (request, init) => {
      const sendRequest = async () => {
        // Only the headers are tracked: Node's fetch can leave an aborted body unsettled forever.
        const pendingResponse = fetch(request, init)
        this.requestsInFlight.add(pendingResponse)
        const response = await pendingResponse.finally(() =>
          this.requestsInFlight.delete(pendingResponse),
        )
        onResponseBody(await response.clone().text())
        return response
      }
      const fault = NETWORK_FAULTS[this.networkFaults.shift()]
      return fault ? fault(sendRequest) : sendRequest()
    }
    for (const methodName of ["setItem", "removeItem"]) {
      const write = phone.storage[methodName]
      phone.storage[methodName] = (...args) => this.writeWithFault(() => write(...args))
    }
  }

  writeWithFault(write) {
    const fault = this.storageFaults.shift()
    if (fault === undefined) return write()
    if (fault === "fail") return Promise.reject(new Error("Disk full"))
    this.killProcess()
    return new Promise(() => {})
  }

  killProcess() {
    this.phone.killProcess()
    this.isRunning = false
    this.processExit?.resolve(false)
  }

  async restartProcess() {
    this.killProcess()
    while (!this.isRunning) {
      this.isRunning = true
      this.processExit = createDeferred()
      this.workspace = await Promise.race([this.phone.openWorkspace(), this.processExit.promise])
    }
  }

  /** Runs `action` in a live, signed-in process, and returns whether it completed. */
  async runAction(action) {
    if (!this.isRunning || this.workspace.engine.statusStore.getState().unauthorizedCode) {
      await this.restartProcess()
    }
    try {
      return await Promise.race([action(this.workspace).then(() => true), this.processExit.promise])
    } catch (error) {
      if (error instanceof StorageError) return false
      throw error
    }
  }

  waitUntilIdle() {
    return this.runAction(waitUntilIdle)
  }

  async endFaults() {
    this.networkFaults = []
    this.storageFaults = []
    await Promise.allSettled(this.requestsInFlight)
    this.phone.network.setOnline(true, { emitsEvent: false })
  }
}
