const SERVER_ERROR_MESSAGE = "The server is having trouble. Try again in a few minutes."
const TIMEOUT_MESSAGE = "The connection is too slow. Try again with a better signal."

export const COMMON_MESSAGES: Record<string, string> = {
  body_too_large: "This is too large to upload.",
  damaged_file: "The file is damaged or incomplete.",
  database_unavailable: SERVER_ERROR_MESSAGE,
  edit_conflict: "A teammate changed this at the same time. Choose which version to keep.",
  empty_file: "The file is empty.",
  empty_visit: "A visit needs a photo or a note.",
  file_missing: "The file is no longer on this phone.",
  file_too_large: "The file is over the limit of 30 MB for a photo or 200 MB for a drawing.",
  invalid_code: "Code not valid",
  invalid_token: "Sign in again to continue.",
  mail_unavailable: "We couldn't send the email. Try again in a minute.",
  media_missing: "A file didn't reach the server.",
  membership_ended: "You're no longer a member of this studio.",
  not_found: "This no longer exists in your studio.",
  offline: "This needs a connection. Try again when you have signal.",
  owner_required: "Only the studio's owner can do this.",
  record_deleted: "This was deleted on another phone, so your change wasn't applied.",
  request_incomplete: TIMEOUT_MESSAGE,
  server_error: SERVER_ERROR_MESSAGE,
  server_storage_full: "The server is out of space. This is safe on your phone: try again later.",
  timeout: TIMEOUT_MESSAGE,
  too_many_attempts: "Too many wrong codes for this email. Try again tomorrow.",
  too_many_codes: "Too many codes were requested. Try again in an hour.",
  too_many_photos: "With a teammate's photos, this is over the photo limit. Leave some out.",
  too_many_pixels:
    "The image is too large. A drawing can have 140 megapixels as a PNG or standard JPEG, and 50 in other formats.",
  unsupported_file: "This kind of file isn't supported.",
}
