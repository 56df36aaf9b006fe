export const SNAG_MESSAGES: Record<string, string> = {
  after_photo_required: "Closing a snag needs a new after photo. Discard this and close it again.",
  snag_photo_required: "A snag needs at least one photo, and this would leave it with none.",
}
