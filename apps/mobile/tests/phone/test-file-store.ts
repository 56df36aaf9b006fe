import { randomUUID } from "node:crypto"
import fs from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

/** A phone's document and cache directories, inside a temporary directory. URIs are paths. */
export class TestFileStore {
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), "corbel-phone-"))
  documentDirectory = path.join(this.rootDirectory, "documents")
  cacheDirectory = path.join(this.rootDirectory, "cache")

  constructor(network) {
    this.network = network
  }

  getUri = (filePath) => path.join(this.documentDirectory, filePath)
  hasFile = (filePath) => fs.existsSync(this.getUri(filePath))
  removeFile = async (filePath) => fs.rmSync(this.getUri(filePath), { force: true })

  importFile = async (sourceUri, filePath) => {
    fs.mkdirSync(path.dirname(this.getUri(filePath)), { recursive: true })
    fs.renameSync(sourceUri, this.getUri(filePath))
  }

  listFiles = async (directory) => {
    const names = this.hasFile(directory) ? fs.readdirSync(this.getUri(directory)) : []
    return Array.from(names, (name) => `${directory}/${name}`)
  }

  countBytes = async (directory) => {
    const uris = (await this.listFiles(directory)).map(this.getUri)
    return uris.reduce((byteCount, uri) => byteCount + fs.statSync(uri).size, 0)
  }

  uploadFile = async (filePath, { url, headers, fields, signal, onProgress }) => {
    const body = new FormData()
    Object.entries(fields).forEach(([name, value]) => body.append(name, value))
    body.append("file", new Blob([fs.readFileSync(this.getUri(filePath))]))
    onProgress(0.5)
    const response = await this.network.fetch(new Request(url, { method: "POST", headers, body }), {
      signal,
    })
    return { status: response.status, headers: response.headers, body: await response.text() }
  }

  readSample = async (sourceUri, headerLength) => {
    const file = await fs.openAsBlob(sourceUri)
    const header = new Uint8Array(await file.slice(0, headerLength).arrayBuffer())
    return { byteCount: file.size, header }
  }

  getDownloadUri = (downloadPath) => path.join(this.cacheDirectory, "downloads", downloadPath)
  removeDownloads = async () => fs.rmSync(this.getDownloadUri(""), { recursive: true, force: true })

  findDownload = (downloadPath) => {
    const uri = this.getDownloadUri(downloadPath)
    return fs.existsSync(uri) ? uri : null
  }

  createDownload = (downloadPath) => {
    const partialUri = this.writeCacheFile("")
    return {
      writeBytes: (bytes) => fs.appendFileSync(partialUri, bytes),
      commitFile: async () => fs.cpSync(partialUri, this.getDownloadUri(downloadPath)),
      discardFile: async () => fs.rmSync(partialUri),
    }
  }

  copyToDownloads = async (filePath, downloadPath) => {
    fs.cpSync(this.getUri(filePath), this.getDownloadUri(downloadPath))
    return this.getDownloadUri(downloadPath)
  }

  /** Returns the URI of a new cache file, like a picker's or an encoder's output. */
  writeCacheFile(content) {
    const uri = path.join(this.cacheDirectory, randomUUID())
    fs.mkdirSync(this.cacheDirectory, { recursive: true })
    fs.writeFileSync(uri, content)
    return uri
  }

  /** Does what an iOS update can: moves the document directory and empties the cache. */
  relocateDocuments() {
    const newDirectory = path.join(this.rootDirectory, randomUUID())
    fs.renameSync(this.documentDirectory, newDirectory)
    this.documentDirectory = newDirectory
    fs.rmSync(this.cacheDirectory, { recursive: true, force: true })
  }

  removeRootDirectory() {
    fs.rmSync(this.rootDirectory, { recursive: true, force: true })
  }
}
