import { generateClientAddress } from "@testing/studio-client"
import WebSocket from "ws"

/** Reaches the real server, with the faults that a test injects. */
export class TestNetwork {
  isOnline = true
  areSocketsBlocked = false
  /** Every attempted request, as "METHOD /path". */
  requests = []
  droppedResponseCount = 0
  interceptors = new Map()
  listeners = new Set()
  sockets = new Set()
  address = generateClientAddress()

  fetch = async (request, init) => {
    const route = `${request.method} ${new URL(request.url).pathname}`
    this.requests.push(route)
    if (!this.isOnline) throw new Error(`No connection for route=${route}`)
    request.headers.set("X-Forwarded-For", this.address)
    const sendRequest = () => fetch(request.clone(), init)
    const interceptor = this.interceptors.get(route)
    return interceptor ? interceptor(sendRequest, { request, signal: init.signal }) : sendRequest()
  }

  openSocket = (url) => {
    if (!this.isOnline || this.areSocketsBlocked) {
      const failedSocket = { close() {} }
      setTimeout(() => failedSocket.onclose?.())
      return failedSocket
    }
    const socket = new WebSocket(url)
    // `ws` throws an unhandled error event, whereas React Native only closes the socket.
    socket.on("error", () => {})
    this.sockets.add(socket)
    return socket
  }

  subscribeToConnectivity = (listener) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  setOnline(isOnline, { emitsEvent = true } = {}) {
    this.isOnline = isOnline
    if (!isOnline) this.sockets.forEach((socket) => socket.terminate())
    if (emitsEvent) this.listeners.forEach((listener) => listener(isOnline))
  }

  /** Passes requests for `route` to `interceptor`, and returns the function that stops that. */
  interceptRequests(route, interceptor) {
    this.interceptors.set(route, interceptor)
    return () => this.interceptors.delete(route)
  }

  /** Lets the next request for `route` reach the server, then goes offline before its response. */
  dropNextResponse(route) {
    const stopIntercepting = this.interceptRequests(route, async (sendRequest) => {
      stopIntercepting()
      const response = sendRequest()
      this.setOnline(false, { emitsEvent: false })
      await response
      this.droppedResponseCount += 1
      throw new Error(`The response was dropped for route=${route}`)
    })
  }

  countRequests(route) {
    return this.requests.filter((request) => request === route).length
  }

  dropConnections() {
    this.listeners.clear()
    for (const socket of this.sockets) {
      socket.onopen = socket.onmessage = socket.onclose = null
      socket.terminate()
    }
    this.sockets.clear()
  }
}
