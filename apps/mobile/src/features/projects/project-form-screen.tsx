import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { Controller, useWatch } from "react-hook-form"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { FormTextField } from "@/components/form/form-text-field"
import { LeaveDialog } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { Chips } from "@/components/ui/chips"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { UpgradeSheet } from "@/features/plans/upgrade-sheet"
import { buildExport } from "@/features/reports/report-requests"
import { ReportSheets } from "@/features/reports/report-sheets"
import { useReportSharing } from "@/features/reports/use-report-sharing"
import { HandoverSummary } from "@/features/snags/handover-summary"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"

import { PROJECT_STATUSES } from "./project-rules"
import { isHandingOver, useProjectForm } from "./use-project-form"

export function ProjectFormScreen({ route }: ScreenProps<"ProjectForm">): ReactNode {
  // Edits are compared with the project as it was when the form opened.
  const [original] = useState(useRecord("project", route.params.projectId))
  const { form, guard, save, upgradePrompt, deleteAndLeave, showSnags } = useProjectForm(
    original,
    route.params,
  )
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const status = useWatch({ control: form.control, name: "status" })
  const reports = useReportSharing()
  const isHandover = route.params.isHandover && isHandingOver(original, status)
  const editTitle = isHandover ? "Hand over" : "Edit project"
  const editLabel = isHandover ? "Hand over project" : "Save changes"
  return (
    <Screen>
      <ScreenHeader leading="close" title={original ? editTitle : "New project"} />
      <FormBody
        errorMessage={save.errorMessage ?? upgradePrompt.resumeSave.errorMessage}
        footer={
          <Button
            label={original ? editLabel : "Create project"}
            isBusy={save.isPending}
            onPress={() => save.run()}
          />
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Project name"
          autoCapitalize="words"
          autoFocus={!original}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("clientName")}
        />
        <FormTextField
          control={form.control}
          name="clientName"
          label="Client name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("siteAddress")}
        />
        <FormTextField
          control={form.control}
          name="siteAddress"
          label="Site address"
          isOptional
          multiline
        />
        <View className="gap-2">
          <Text variant="label">Status</Text>
          <Controller
            control={form.control}
            name="status"
            render={({ field }) => (
              <Chips
                label="Status"
                choices={PROJECT_STATUSES}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
        {original && isHandingOver(original, status) && (
          <HandoverSummary projectId={original.id} onShowSnags={() => showSnags(original)} />
        )}
        {original && !isHandover && (
          <ListRow
            title="Delete project"
            glyph={Trash}
            isDestructive
            className="mt-2 border-t"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormBody>
      <LeaveDialog guard={guard} />
      {upgradePrompt.isOpen && (
        <UpgradeSheet
          projectId={original?.id}
          onResolved={upgradePrompt.resumeSave.run}
          onClose={upgradePrompt.close}
        />
      )}
      <ReportSheets reports={reports} />
      {original && isConfirmingDelete && !reports.request && (
        <ConfirmDialog
          title={`Delete ${original.name}?`}
          message="Its visits, photos, drawings, approvals, snags and fees are deleted for the whole studio, and the client's link stops working. This can't be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteAndLeave(original)}
          onClose={() => setIsConfirmingDelete(false)}
        >
          <Button label="Export first" onPress={() => reports.shareReport(buildExport(original))} />
        </ConfirmDialog>
      )}
    </Screen>
  )
}
