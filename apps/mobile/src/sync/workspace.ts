import type { ApiConnection } from "@/api/api-connection"
import type { Services } from "@/services/services"

import { ConfirmedRecords, removeConfirmedRecords } from "./confirmed-records"
import { type Draft, Drafts } from "./drafts"
import { LocalFiles } from "./local-files"
import { ignoreStorageError, MemberStorage } from "./member-storage"
import { Outbox } from "./outbox"
import { PageDownloads } from "./page-downloads"
import { PageFiles } from "./page-files"
import { RecordView } from "./record-view"
import { RecordWriter } from "./record-writer"
import { Recovery } from "./recovery"
import { type EngineServices, SyncEngine } from "./sync-engine"

export type WorkspaceServices = EngineServices & Pick<Services, "idGenerator" | "storage">

export interface Membership {
  memberId: string
  studioId: string
}

/** One member's data on this phone. Features read through `view` and save through `writer`. */
export class Workspace {
  readonly api: ApiConnection
  readonly drafts: Drafts
  readonly engine: SyncEngine
  readonly files: LocalFiles
  readonly outbox: Outbox
  readonly pageDownloads: PageDownloads
  readonly pageFiles: PageFiles
  readonly recovery: Recovery
  readonly storage: MemberStorage
  readonly view: RecordView
  readonly writer: RecordWriter
  private readonly confirmed: ConfirmedRecords

  constructor(
    private readonly services: WorkspaceServices,
    readonly membership: Membership,
    token: string,
  ) {
    this.storage = new MemberStorage(services.storage, membership.memberId)
    this.confirmed = new ConfirmedRecords(this.storage, (types) => this.view.invalidateTypes(types))
    this.outbox = new Outbox(this.storage, services.idGenerator)
    this.drafts = new Drafts(this.storage, services.idGenerator)
    this.files = new LocalFiles(services, membership.memberId)
    this.view = new RecordView(this.confirmed, this.outbox)
    this.writer = new RecordWriter(this.outbox, this.drafts)
    this.recovery = new Recovery(this.outbox, this.confirmed, services.fileStore)
    this.engine = new SyncEngine(services, token, this.confirmed, this.outbox)
    this.api = this.engine.api
    this.pageFiles = new PageFiles(services.fileStore, this.api, membership.memberId)
    this.pageDownloads = new PageDownloads(this.pageFiles, this.engine, this.view)
  }

  async open(): Promise<void> {
    await Promise.all([
      this.confirmed.loadRecords(),
      this.outbox.loadOperations(),
      this.drafts.loadDrafts(),
      this.pageFiles.loadFileNames(),
    ])
    for (const draft of this.drafts.listDrafts()) {
      if (this.isSaved(draft)) await this.drafts.removeDraft(draft.name).catch(ignoreStorageError)
    }
    this.updateOwnedFiles()
    await this.files.removeUnownedFiles()
    this.outbox.store.subscribe(() => this.updateOwnedFiles())
    this.drafts.store.subscribe(() => this.updateOwnedFiles())
    this.pageDownloads.start()
    this.engine.start()
  }

  close(): Promise<void> {
    this.pageDownloads.stop()
    return this.engine.stop()
  }

  /** Closes the workspace and removes what the server can send again. Unsynced work stays. */
  async removeDownloadedData(): Promise<void> {
    await this.close()
    await this.pageFiles.removeAllFiles()
    await removeConfirmedRecords(this.storage)
    await this.services.imageCache.clearImages()
    await this.services.fileStore.removeDownloads()
  }

  async removeAllData(): Promise<void> {
    await this.removeDownloadedData()
    await this.storage.removeValues("")
    await this.files.removeAllFiles()
  }

  /** The app can be killed between writing a save and removing its draft. */
  private isSaved({ id }: Draft): boolean {
    const isInOutbox = this.outbox.operations.some(
      ({ draftId, recordId }) => draftId === id || recordId === id,
    )
    return isInOutbox || this.confirmed.hasRecord(id)
  }

  private updateOwnedFiles(): void {
    const owners = [...this.outbox.operations, ...this.drafts.listDrafts()]
    this.files.setOwnedFiles(owners.flatMap(({ files }) => files))
  }
}
