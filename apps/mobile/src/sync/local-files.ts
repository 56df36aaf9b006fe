import { createStore } from "zustand/vanilla"

import type { OwnerType } from "@/api/types"
import type { Services } from "@/services/services"

import { throwStorageError } from "./member-storage"
import type { LocalFile } from "./operation"

/** The files that drafts and operations own. A file is deleted when its last owner releases it. */
export class LocalFiles {
  readonly store = createStore(() => ({ filesByMediaId: new Map<string, LocalFile>() }))
  private readonly directory: string

  constructor(
    private readonly services: Pick<Services, "fileStore" | "idGenerator">,
    memberId: string,
  ) {
    this.directory = `uploads/${memberId}`
  }

  /** Moves `sourceUri` into the document directory. Give the result to a draft or a save. */
  async importFile(sourceUri: string, ownerType: OwnerType, extension: string): Promise<LocalFile> {
    const mediaId = this.services.idGenerator.generateRecordId()
    const path = `${this.directory}/${mediaId}.${extension}`
    await this.services.fileStore.importFile(sourceUri, path).catch(throwStorageError)
    return { mediaId, ownerType, path }
  }

  setOwnedFiles(files: LocalFile[]): void {
    const filesByMediaId = new Map(files.map((file) => [file.mediaId, file]))
    const releasedPaths = [...this.store.getState().filesByMediaId.values()]
      .filter(({ mediaId }) => !filesByMediaId.has(mediaId))
      .map(({ path }) => path)
    this.store.setState({ filesByMediaId })
    void this.removeFiles(releasedPaths)
  }

  /** Removes what an interrupted import or a failed removal left behind. Call it at launch. */
  async removeUnownedFiles(): Promise<void> {
    const ownedFiles = [...this.store.getState().filesByMediaId.values()]
    const ownedPaths = new Set(ownedFiles.map(({ path }) => path))
    const paths = await this.services.fileStore.listFiles(this.directory)
    await this.removeFiles(paths.filter((path) => !ownedPaths.has(path)))
  }

  async removeAllFiles(): Promise<void> {
    await this.removeFiles(await this.services.fileStore.listFiles(this.directory))
  }

  async removeFiles(paths: string[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => this.services.fileStore.removeFile(path)))
  }
}
