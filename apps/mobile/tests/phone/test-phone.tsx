import { randomUUID } from "node:crypto"
import fs from "node:fs"
import path from "node:path"

import { getSandbox } from "@testing/sandbox"
import { PHOTO_PATH } from "@testing/studio-client"
import { TextInput } from "react-native"

import { writeSession } from "@/features/session/session-storage"
import { Workspace } from "@/sync/workspace"

import { addCleanup } from "../cleanup"
import { ManualClock } from "./manual-clock"
import { MemoryStorage } from "./memory-storage"
import { createTestCamera } from "./test-camera"
import { TestFileStore } from "./test-file-store"
import { TestNetwork } from "./test-network"

/** The test photo with a red arrow through its centre. Jest cannot rasterise a view. */
export const MARKED_PHOTO_PATH = path.join(__dirname, "marked-photo.jpg")

const MIN_IMAGE_BYTE_COUNT = 100

function TestCalendar({ date, onSelect }) {
  return <TextInput aria-label="Calendar" defaultValue={date} onChangeText={onSelect} />
}

/** A phone's hardware and stored data, which outlive the app's process. */
export class TestPhone {
  clock = new ManualClock()
  storage = new MemoryStorage()
  network = new TestNetwork()
  fileStore = new TestFileStore(this.network)
  token = null
  processId = 0

  billing = null
  camera = createTestCamera(async () => this.createPhotos(1)[0].uri)
  documentPicker = { pickDocuments: jest.fn(async () => []) }
  viewCapture = {
    captureView: jest.fn(async () => this.createPhotos(1)[0].uri),
    captureLargeView: jest.fn(() => this.copyImage(MARKED_PHOTO_PATH)),
  }
  haptics = { confirmSave: jest.fn() }
  imageCache = { storeImage: jest.fn(async () => {}), clearImages: jest.fn(async () => {}) }
  launcher = { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) }
  locale = { getCurrency: () => "GBP", getTimeZone: () => "Europe/London" }
  sharing = {
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
  }
  photoPicker = {
    isCameraDenied: jest.fn(async () => false),
    requestCameraAccess: jest.fn(async () => !(await this.photoPicker.isCameraDenied())),
    takePhoto: jest.fn(async () => this.createPhotos(1)),
    pickPhotos: jest.fn(async () => this.createPhotos(1)),
    recoverPhotos: jest.fn(async () => []),
  }
  imageCompressor = {
    compressPhoto: jest.fn((uri) => this.copyImage(uri)),
    compressToSize: jest.fn((uri) => this.copyImage(uri)),
    compressLogo: (uri) => this.copyImage(uri),
  }
  tokenStore = {
    readToken: jest.fn(async () => this.token),
    writeToken: async (token) => void (this.token = token),
    removeToken: async () => void (this.token = null),
  }

  constructor() {
    addCleanup(() => {
      this.killProcess()
      this.fileStore.removeRootDirectory()
    })
  }

  /** Returns a phone on which `member`, a `StudioClient`, has signed in. */
  static async createSignedIn(member) {
    const phone = new TestPhone()
    phone.membership = { memberId: member.memberId, studioId: member.studioId }
    await writeSession(phone, {
      token: member.token,
      email: member.email,
      membership: phone.membership,
    })
    return phone
  }

  /** Returns the services of the current process. After `killProcess`, their calls never settle. */
  createServices() {
    const { processId } = this
    const bindToProcess = (service) =>
      new Proxy(service, {
        // getUri has no side effect, and a render that was already scheduled can still call it.
        get: (target, name) =>
          processId === this.processId || name === "getUri"
            ? target[name]
            : () => new Promise(() => {}),
      })
    return {
      ...this,
      apiUrl: getSandbox().url,
      datePicker: { isDialog: true, Calendar: TestCalendar },
      idGenerator: { generateRecordId: randomUUID, generateOperationId: randomUUID },
      clock: {
        startTimer: (...args) =>
          processId === this.processId ? this.clock.startTimer(...args) : () => {},
      },
      fileStore: bindToProcess(this.fileStore),
      network: bindToProcess(this.network),
      storage: bindToProcess(this.storage),
    }
  }

  /** Starts a new process that runs the sync code without screens. */
  async openWorkspace() {
    this.killProcess()
    const workspace = new Workspace(this.createServices(), this.membership, this.token)
    await workspace.open()
    return workspace
  }

  killProcess() {
    this.processId += 1
    this.clock.timers.clear()
    this.network.dropConnections()
  }

  createPhotos(count, content = fs.readFileSync(PHOTO_PATH)) {
    return Array.from({ length: count }, (_, index) => ({
      uri: this.fileStore.writeCacheFile(content),
      filename: `IMG_${index + 1}.jpg`,
    }))
  }

  listUploadFiles() {
    return this.fileStore.listFiles(`uploads/${this.membership.memberId}`)
  }

  async readUploadFiles() {
    const filePaths = await this.listUploadFiles()
    return filePaths.map((filePath) => fs.readFileSync(this.fileStore.getUri(filePath)))
  }

  async copyImage(uri) {
    const content = fs.readFileSync(uri)
    if (content.length < MIN_IMAGE_BYTE_COUNT) throw new Error(`Cannot decode uri=${uri}`)
    return this.fileStore.writeCacheFile(content)
  }
}
