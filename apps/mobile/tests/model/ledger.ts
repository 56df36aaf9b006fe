/** The model: what users were told is saved, and what later saves may have removed. */
export class Ledger {
  expectations = []
  deletableIds = new Set()
  parentIds = new Map()
  replacementNotes = new Map()
  /** Every response body, which together hold each note that the server ever stored. */
  responseText = ""

  allowDeletion(id) {
    this.deletableIds.add(id)
  }

  addParent(id, parentId) {
    this.parentIds.set(id, [...(this.parentIds.get(id) ?? []), parentId])
  }

  /** An edit of an unsent visit replaces its note before the server sees that note. */
  allowReplacement(note, replacementNote) {
    this.replacementNotes.set(note, [...(this.replacementNotes.get(note) ?? []), replacementNote])
  }

  /** Returns the saves that are neither applied nor still listed in their phone's Uploads. */
  listLostSaves(serverRecords) {
    return this.expectations
      .filter(({ faultyPhone, ...expectation }) => {
        const record = serverRecords.find(({ id }) => id === expectation.id)
        const { operations } = faultyPhone.workspace.outbox
        const isListed = operations.some(({ recordId }) => recordId === expectation.id)
        return !isListed && !this.isApplied(expectation, record)
      })
      .map(({ faultyPhone: _faultyPhone, ...expectation }) => expectation)
  }

  isApplied({ id, isDeleted, isHidden, note, addedFiles = [], removePhotoIds = [] }, record) {
    if (!record)
      return [id, ...(this.parentIds.get(id) ?? [])].some((key) => this.deletableIds.has(key))
    const photoIds = [...(record.photoIds ?? []), ...(record.afterPhotoIds ?? [])]
    return (
      !isDeleted &&
      !(isHidden && record.visibleToClient) &&
      (!note || this.hasReachedServer(note)) &&
      addedFiles.every(
        ({ mediaId }) => photoIds.includes(mediaId) || this.deletableIds.has(mediaId),
      ) &&
      removePhotoIds.every((photoId) => !photoIds.includes(photoId)) &&
      new Set(photoIds).size === photoIds.length
    )
  }

  hasReachedServer(note) {
    return this.responseText.includes(note) || this.wasReplacedOnServer(note)
  }

  /** True for a note that the server can only hold again if a replay undid a later edit. */
  wasReplacedOnServer(note) {
    return (this.replacementNotes.get(note) ?? []).some((next) => this.hasReachedServer(next))
  }
}
