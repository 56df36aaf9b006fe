import { zodResolver } from "@hookform/resolvers/zod"
import { StackActions, useNavigation } from "@react-navigation/native"
import { useRef, useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"

import { type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { canActivateProject } from "@/features/plans/plan-rules"
import { useRecords, useStudio } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { RouteParams } from "@/lib/routes"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { buildShowProjectAction } from "./project-navigation"
import {
  type Project,
  projectFormSchema,
  type ProjectFormValues,
  type ProjectStatus,
} from "./project-rules"
import { createProject, deleteProject, updateProject } from "./project-writes"

interface ProjectForm {
  form: UseFormReturn<ProjectFormValues>
  guard: LeaveGuard
  save: Action
  upgradePrompt: { isOpen: boolean; close: () => void; resumeSave: Action }
  deleteAndLeave: (project: Project) => Promise<void>
  showSnags: (project: Project) => void
}

export function isHandingOver(original: Project | null, status: ProjectStatus): boolean {
  return original !== null && original.status !== "handedOver" && status === "handedOver"
}

export function useProjectForm(
  original: Project | null,
  { isForVisit, isHandover }: RouteParams["ProjectForm"],
): ProjectForm {
  const navigation = useNavigation()
  const { haptics, idGenerator } = useServices()
  const workspace = useWorkspace()
  const form = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: original?.name ?? "",
      clientName: original?.clientName ?? "",
      siteAddress: original?.siteAddress ?? "",
      status: isHandover ? "handedOver" : (original?.status ?? "active"),
    },
  })
  const { isDirty, dirtyFields } = form.formState
  const guard = useLeaveGuard(isDirty)
  const canActivate = canActivateProject(useStudio(), useRecords("project"))
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  // The button is pressable while the modal closes, and a second save would duplicate the project.
  const isSaved = useRef(false)

  async function saveAndLeave(values: ProjectFormValues): Promise<void> {
    if (isSaved.current) return
    const projectId = original?.id ?? idGenerator.generateRecordId()
    if (original) await updateProject(workspace, original, values)
    else await createProject(workspace, projectId, values)
    isSaved.current = true
    haptics.confirmSave()
    guard.allowLeaving()
    if (isHandingOver(original, values.status)) {
      navigation.dispatch(StackActions.replace("Handover", { projectId }))
    } else if (original || isForVisit) navigation.goBack()
    else navigation.dispatch(buildShowProjectAction(projectId))
  }

  async function saveWithinPlan(values: ProjectFormValues): Promise<void> {
    const isActivating = values.status === "active" && original?.status !== "active"
    if (isActivating && !canActivate) setIsPromptOpen(true)
    else await saveAndLeave(values)
  }

  async function deleteAndLeave(project: Project): Promise<void> {
    await deleteProject(workspace, project)
    guard.allowLeaving()
    navigation.dispatch(StackActions.popToTop())
  }

  /** Viewing the snags postpones the handover, so only edits to other fields need confirmation. */
  function showSnags(project: Project): void {
    if (Object.keys(dirtyFields).every((name) => name === "status")) guard.allowLeaving()
    navigation.dispatch(buildShowProjectAction(project.id, "snags"))
  }

  return {
    form,
    guard,
    save: useAction(() => form.handleSubmit(saveWithinPlan)()),
    upgradePrompt: {
      isOpen: isPromptOpen,
      close: () => setIsPromptOpen(false),
      resumeSave: useAction(() => form.handleSubmit(saveAndLeave)()),
    },
    deleteAndLeave,
    showSnags,
  }
}
