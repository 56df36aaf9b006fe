import { createStore } from "zustand/vanilla"

import { createSerialQueue } from "@/lib/async-tasks"
import type { IdGenerator } from "@/services/id-generator"

import type { MemberStorage } from "./member-storage"
import type { NewOperation, Operation } from "./operation"

const KEY_PREFIX = "outbox/"

/** Each method is one storage write, and changes memory only after that write succeeds. */
export interface OutboxEditor {
  appendOperation(operation: NewOperation): Promise<void>
  replaceOperation(operation: Operation): Promise<void>
  removeOperation(operationId: string): Promise<void>
}

/** The saved operations that no pull has confirmed yet, in sequence order. */
export class Outbox {
  readonly store = createStore<{ operations: readonly Operation[] }>(() => ({ operations: [] }))
  private readonly enqueue = createSerialQueue()

  constructor(
    private readonly storage: MemberStorage,
    private readonly idGenerator: IdGenerator,
  ) {}

  get operations(): readonly Operation[] {
    return this.store.getState().operations
  }

  async loadOperations(): Promise<void> {
    this.setOperations(await this.storage.readValues<Operation>(KEY_PREFIX))
  }

  findOperation(operationId: string): Operation | undefined {
    return this.operations.find(({ id }) => id === operationId)
  }

  /** Runs `edit` exclusively, so that an operation cannot be sent while a save replaces it. */
  editOperations<Result>(edit: (editor: OutboxEditor) => Promise<Result>): Promise<Result> {
    return this.enqueue(() =>
      edit({
        appendOperation: (operation) => this.writeOperation(this.completeOperation(operation)),
        replaceOperation: (operation) => this.writeOperation(operation),
        removeOperation: (operationId) => this.removeOperation(operationId),
      }),
    )
  }

  /** Replaces the operation with the result of `update`, unless it has been removed. */
  updateOperation(operationId: string, update: (operation: Operation) => Operation): Promise<void> {
    return this.editOperations(async (editor) => {
      const operation = this.findOperation(operationId)
      if (operation) await editor.replaceOperation(update(operation))
    })
  }

  private completeOperation(operation: NewOperation): Operation {
    return {
      ...operation,
      id: this.idGenerator.generateOperationId(),
      sequence: (this.operations.at(-1)?.sequence ?? 0) + 1,
      status: "pending",
      mayBeApplied: false,
      attemptCount: 0,
    }
  }

  private async writeOperation(operation: Operation): Promise<void> {
    await this.storage.writeValue(KEY_PREFIX + operation.id, operation)
    this.setOperations([...this.operations.filter(({ id }) => id !== operation.id), operation])
  }

  private async removeOperation(operationId: string): Promise<void> {
    await this.storage.removeValue(KEY_PREFIX + operationId)
    this.setOperations(this.operations.filter(({ id }) => id !== operationId))
  }

  private setOperations(operations: Operation[]): void {
    operations.sort((first, second) => first.sequence - second.sequence)
    this.store.setState({ operations })
  }
}
