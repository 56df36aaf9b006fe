import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactNode } from "react"

import { Banner } from "@/components/ui/banner"
import { useUnsavedSnagProjectId } from "@/features/camera/camera-snag"
import { useDraft } from "@/features/workspace/use-draft-form"

import { hasVisitContent, QUICK_VISIT_DRAFT } from "./visit-rules"

export function UnfinishedVisitBanner(): ReactNode {
  const navigation = useNavigation()
  const hasUnsavedSnag = useUnsavedSnagProjectId() !== undefined
  if (!hasVisitContent(useDraft(QUICK_VISIT_DRAFT)) && !hasUnsavedSnag) return null
  return (
    <Banner
      glyph={Pencil}
      message="Continue your unfinished visit"
      onPress={() => navigation.navigate("QuickVisit", { isResuming: true })}
    />
  )
}
