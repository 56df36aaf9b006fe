export function getPageRoute({ id, drawingId }) {
  return `GET /drawings/${drawingId}/revisions/${id}/pages/1`
}

export function listPageFiles(phone) {
  return phone.fileStore.listFiles(`pages/${phone.membership.memberId}`)
}
