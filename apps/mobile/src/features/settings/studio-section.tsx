import { useNavigation } from "@react-navigation/native"
import Layers from "lucide-react-native/icons/layers"
import Users from "lucide-react-native/icons/users"
import type { ReactNode } from "react"

import { countActiveProjects, describeUsage, PLAN_NAMES } from "@/features/plans/plan-rules"
import { formatTimeZone } from "@/features/studio/region-rows"
import { StudioLogo } from "@/features/studio/studio-logo"
import { LeaveStudioRow } from "@/features/team/leave-studio-row"
import { isExpired } from "@/features/team/team-rules"
import { useActiveMembers, useIsOwner } from "@/features/team/use-team"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useRecords, useStudio } from "@/features/workspace/use-records"
import { formatCount } from "@/lib/text"

import { NavigationRow, SettingsSection } from "./settings-layout"

export function StudioSection(): ReactNode {
  const navigation = useNavigation()
  const studio = useStudio()
  const isOwner = useIsOwner()
  const memberLabel = formatCount(useActiveMembers().length, "member")
  const invitationCount = useRecords("invitation").filter((item) => !isExpired(item)).length
  const activeCount = countActiveProjects(useRecords("project"))
  if (!studio) return <AfterFirstDownload shape="row">{null}</AfterFirstDownload>
  const region = `${studio.currency} · ${formatTimeZone(studio.timeZone)}`
  return (
    <SettingsSection title="Studio">
      <NavigationRow
        aria-label={`Studio details, ${studio.name}`}
        title={studio.name}
        subtitle={isOwner ? region : `${region} · Set by the owner`}
        leading={<StudioLogo size={44} maxAspectRatio={1} />}
        onPress={isOwner ? () => navigation.navigate("StudioDetails") : undefined}
      />
      <NavigationRow
        title="Team"
        subtitle={
          invitationCount > 0 ? `${memberLabel} · ${invitationCount}\u00a0invited` : memberLabel
        }
        glyph={Users}
        onPress={() => navigation.navigate("Team")}
      />
      <NavigationRow
        title={`${PLAN_NAMES[studio.plan]} plan`}
        subtitle={describeUsage(studio.plan, activeCount)}
        glyph={Layers}
        onPress={() => navigation.navigate("Plan")}
      />
      <LeaveStudioRow studioName={studio.name} />
    </SettingsSection>
  )
}
