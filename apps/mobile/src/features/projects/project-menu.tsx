import { useNavigation } from "@react-navigation/native"
import Link from "lucide-react-native/icons/link"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactNode } from "react"

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"

import type { Project } from "./project-rules"

export function ProjectMenu({
  project,
  onClose,
}: {
  project: Project
  onClose: () => void
}): ReactNode {
  const navigation = useNavigation()
  const projectId = project.id
  const actions: SheetAction[] = [
    {
      title: "Edit project",
      glyph: Pencil,
      onPress: () => navigation.navigate("ProjectForm", { projectId }),
    },
    {
      title: "Client link",
      glyph: Link,
      onPress: () => navigation.navigate("ShareLink", { projectId }),
    },
  ]
  return <ActionSheet title={project.name} actions={actions} onClose={onClose} />
}
