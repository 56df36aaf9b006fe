import ClipboardList from "lucide-react-native/icons/clipboard-list"
import FolderArchive from "lucide-react-native/icons/folder-archive"
import KeyRound from "lucide-react-native/icons/key-round"
import Stamp from "lucide-react-native/icons/stamp"
import Wallet from "lucide-react-native/icons/wallet"
import type { ReactNode } from "react"

import { Badge } from "@/components/ui/badge"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"

import {
  buildApprovalRegister,
  buildExport,
  buildFeeStatement,
  buildHandoverPack,
  type ReportProject,
  type ReportRequest,
} from "./report-requests"

const DOCUMENTS = [
  { glyph: Stamp, format: "PDF", buildRequest: buildApprovalRegister },
  { glyph: Wallet, format: "PDF", buildRequest: buildFeeStatement },
  { glyph: KeyRound, format: "PDF", buildRequest: buildHandoverPack },
  { glyph: FolderArchive, format: "ZIP", buildRequest: buildExport },
]

interface Props {
  project: ReportProject
  onShare: (request: ReportRequest) => void
  onOpenSnagLists: () => void
}

/** The project menu's rows for the documents and the export. */
export function ProjectDocuments({ project, onShare, onOpenSnagLists }: Props): ReactNode {
  return (
    <>
      <Text role="heading" variant="label" className="pt-4 text-muted-foreground">
        Share a document
      </Text>
      <ListRow
        title="Snag list"
        aria-label="Snag list"
        glyph={ClipboardList}
        trailing={<Badge label="PDF" />}
        onPress={onOpenSnagLists}
      />
      {DOCUMENTS.map(({ glyph, format, buildRequest }, index) => {
        const request = buildRequest(project)
        return (
          <ListRow
            key={request.title}
            title={request.title}
            aria-label={request.title}
            glyph={glyph}
            trailing={<Badge label={format} />}
            className={index === DOCUMENTS.length - 1 ? "border-b-0" : undefined}
            onPress={() => onShare(request)}
          />
        )
      })}
    </>
  )
}
