import { useNavigation } from "@react-navigation/native"

import { type Download, useDownload } from "@/features/downloads/use-download"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useServices } from "@/services/services-context"

import { formatRevisionName, loadRevisionFile, PDF_MIME } from "./drawing-files"
import type { Drawing, Revision } from "./drawing-rules"

export interface RevisionFiles {
  download: Download
  openRevision: (revision: Revision) => void
  shareRevision: (revision: Revision) => void
}

export function useRevisionFiles(drawing: Drawing): RevisionFiles {
  const navigation = useNavigation()
  const { fileStore, launcher, sharing } = useServices()
  const workspace = useWorkspace()
  const download = useDownload()

  function downloadRevision(revision: Revision, onLoad: (uri: string) => Promise<void>): void {
    download.startDownload({
      title: formatRevisionName(drawing, revision.label),
      loadFile: (options) => loadRevisionFile(workspace, fileStore, { drawing, revision }, options),
      onLoad,
    })
  }

  /** The server renders the pages, so a revision that has not synced opens as its file. */
  function openRevision(revision: Revision): void {
    if (revision.isConfirmed) {
      navigation.navigate("SheetViewer", { revisionId: revision.id })
    } else if (revision.mime === PDF_MIME) {
      downloadRevision(revision, (uri) => launcher.openFile(uri, revision.mime))
    } else {
      const title = formatRevisionName(drawing, revision.label)
      navigation.navigate("PhotoViewer", { photoIds: [revision.mediaId], index: 0, title })
    }
  }

  return {
    download,
    openRevision,
    shareRevision: (revision) =>
      downloadRevision(revision, (uri) => sharing.shareFile(uri, revision.mime)),
  }
}
