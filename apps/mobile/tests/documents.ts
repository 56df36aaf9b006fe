import fs from "node:fs"

import { PHOTO_PATH } from "@testing/studio-client"

/** Returns a picker's result. The default content is an image, which needs no preview job. */
export function createDocument(phone, name, content = fs.readFileSync(PHOTO_PATH)) {
  return { name, uri: phone.fileStore.writeCacheFile(content) }
}
