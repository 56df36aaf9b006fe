import { createStore } from "zustand/vanilla"

import type { OwnerType } from "@/api/types"
import { createCoalescedTask } from "@/lib/async-tasks"
import type { IdGenerator } from "@/services/id-generator"

import type { MemberStorage } from "./member-storage"
import type { Fields, LocalFile } from "./operation"

const KEY_PREFIX = "drafts/"

export interface DraftFile extends LocalFile {
  /** True for a camera original until background compression has replaced it. */
  isUncompressed?: boolean
  /** A gallery photo's EXIF date, as `YYYY-MM-DD`. */
  captureDate?: string
}

/** An unsaved form that survives the app being killed. Nothing in it is uploaded. */
export interface Draft {
  /** Identifies the form, as in `quick-visit`. */
  name: string
  /** Also the id of the record that the draft creates. */
  id: string
  values: Fields
  /** The form's values when the draft was started. */
  originalValues?: Fields
  files: DraftFile[]
  /** Set while a photo picker is open, because Android can kill the app meanwhile. */
  pendingPick?: { ownerType: OwnerType; maxCount: number }
}

export class Drafts {
  readonly store = createStore<{ drafts: Record<string, Draft> }>(() => ({ drafts: {} }))
  private readonly changedNames = new Set<string>()
  private readonly storeChanges = createCoalescedTask(() => this.writeChangedDrafts())

  constructor(
    private readonly storage: MemberStorage,
    private readonly idGenerator: IdGenerator,
  ) {}

  async loadDrafts(): Promise<void> {
    const drafts = await this.storage.readValues<Draft>(KEY_PREFIX)
    this.store.setState({ drafts: Object.fromEntries(drafts.map((draft) => [draft.name, draft])) })
  }

  listDrafts(): Draft[] {
    return Object.values(this.store.getState().drafts)
  }

  findDraft(name: string): Draft | undefined {
    return this.store.getState().drafts[name]
  }

  /** Returns the draft, or a new one that is not stored yet. */
  getDraft(name: string): Draft {
    const draft = this.findDraft(name)
    return draft ?? { name, id: this.idGenerator.generateRecordId(), values: {}, files: [] }
  }

  /** Changes memory at once, so that the form keeps its content even if the write rejects. */
  updateDraft(name: string, changes: Partial<Omit<Draft, "name" | "id">>): Promise<void> {
    const draft = { ...this.getDraft(name), ...changes }
    this.store.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: draft } }))
    this.changedNames.add(name)
    return this.storeChanges()
  }

  removeDraft(name: string): Promise<void> {
    const { [name]: _removedDraft, ...drafts } = this.store.getState().drafts
    this.store.setState({ drafts })
    this.changedNames.add(name)
    return this.storeChanges()
  }

  private async writeChangedDrafts(): Promise<void> {
    for (const name of [...this.changedNames]) {
      const draft = this.findDraft(name)
      if (draft) await this.storage.writeValue(KEY_PREFIX + name, draft)
      else await this.storage.removeValue(KEY_PREFIX + name)
      if (this.findDraft(name) === draft) this.changedNames.delete(name)
    }
  }
}
