import ChevronRight from "lucide-react-native/icons/chevron-right"
import Link from "lucide-react-native/icons/link"
import { type ReactNode, useState } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { OptionSheet } from "@/components/ui/option-sheet"
import { useDrawings } from "@/features/drawings/use-drawings"

import type { ApprovalFormValues } from "./approval-form-schema"
import { formatRevisionTitle } from "./approval-rules"

const NO_DRAWING_OPTION = { value: "", title: "No drawing" }

interface Props {
  form: UseFormReturn<ApprovalFormValues>
  projectId: string
}

/** Links the current revision of one of the project's drawings, and suggests a title from it. */
export function RevisionField({ form, projectId }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const revisionId = useWatch({ control: form.control, name: "revisionId" })
  const options = useDrawings(projectId).flatMap(({ drawing, current: revision }) => {
    if (!revision) return []
    const title = formatRevisionTitle(drawing.title, revision.label)
    return { value: revision.id, title, subtitle: drawing.sheetNumber ?? undefined }
  })
  const selected = options.find(({ value }) => value === revisionId)

  function selectRevision(selectedId: string): void {
    form.setValue("revisionId", selectedId || null)
    if (["", selected?.title].includes(form.getValues("title"))) {
      form.setValue("title", options.find(({ value }) => value === selectedId)?.title ?? "")
      form.clearErrors("title")
    }
  }

  return (
    <>
      <ListRow
        glyph={Link}
        title={selected?.title ?? "Link a drawing"}
        subtitle={selected ? selected.subtitle : "Optional"}
        className="border-t"
        trailing={<Icon glyph={ChevronRight} color="muted-foreground" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Current drawings"
          options={revisionId ? [NO_DRAWING_OPTION, ...options] : options}
          value={revisionId}
          emptyMessage="Upload a sheet on the Drawings tab first."
          onSelect={selectRevision}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
