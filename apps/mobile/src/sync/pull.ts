import { type ApiConnection, readBody } from "@/api/api-connection"
import type { Services } from "@/services/services"

import type { ConfirmedRecords } from "./confirmed-records"
import type { Operation } from "./operation"
import { listOvertaken } from "./ordering"
import type { Outbox } from "./outbox"

interface PullContext {
  api: ApiConnection
  confirmed: ConfirmedRecords
  outbox: Outbox
  services: Pick<Services, "fileStore" | "imageCache">
  onPage: () => void
}

/** Downloads and stores the server's changes, then removes the operations that they include. */
export async function pullChanges(context: PullContext): Promise<void> {
  const { api, confirmed, outbox, onPage } = context
  // Only a pull that starts after an acknowledgement is certain to include that operation.
  const acknowledged = outbox.operations.filter(({ status }) => status === "acknowledged")

  let hasMore = true
  while (hasMore) {
    const query = { cursor: confirmed.cursor }
    const page = await readBody(api.client.GET("/sync", { params: { query } }))
    confirmed.applyPage(page)
    onPage()
    hasMore = page.hasMore
    if (page.isReset && hasMore) await pullProjects(context)
  }
  await confirmed.storeChanges()

  for (const operation of acknowledged) {
    await cachePhotos(context, operation)
    if (operation.kind === "delete") await removeObsoleteOperations(context, operation)
    await outbox.editOperations((editor) => editor.removeOperation(operation.id))
  }
}

/** Removes the operations that `deletion` overtook and whose records it took with it. */
function removeObsoleteOperations(
  { confirmed, outbox }: PullContext,
  deletion: Operation,
): Promise<void> {
  return outbox.editOperations(async (editor) => {
    for (const { id, recordId } of listOvertaken(deletion, outbox.operations).reverse()) {
      if (!confirmed.hasRecord(recordId)) await editor.removeOperation(id)
    }
  })
}

/** A project changes with each visit, so a long download would otherwise deliver projects last. */
async function pullProjects({ api, confirmed }: PullContext): Promise<void> {
  const projects = await readBody(api.client.GET("/projects"))
  confirmed.applyEntries(projects.map((record) => ({ type: "project", id: record.id, record })))
}

/** Keeps the operation's photos viewable offline after their files are deleted. */
async function cachePhotos({ api, services }: PullContext, { files }: Operation): Promise<void> {
  const { fileStore, imageCache } = services
  const photos = files.filter(({ path }) => path.endsWith(".jpg"))
  await Promise.allSettled(
    photos.map(({ mediaId, path }) =>
      imageCache.storeImage(fileStore.getUri(path), api.getImageSource(mediaId).cacheKey),
    ),
  )
}
