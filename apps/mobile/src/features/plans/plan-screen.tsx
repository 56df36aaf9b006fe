import type { ReactNode } from "react"

import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { SettingsLayout } from "@/features/settings/settings-layout"
import { useRecords, useStudio } from "@/features/workspace/use-records"

import { PlanCard } from "./plan-card"
import { countActiveProjects, describeUsage, FREE_ACTIVE_PROJECT_LIMIT } from "./plan-rules"
import { ProOffer } from "./pro-offer"

export function PlanScreen(): ReactNode {
  const studio = useStudio()
  const activeCount = countActiveProjects(useRecords("project"))
  return (
    <SettingsLayout leading="back" title="Plan">
      {studio?.plan === "pro" ? (
        <PlanCard plan="pro" isCurrent />
      ) : (
        <>
          <PlanCard plan="free" isCurrent>
            <ProgressBar
              label="Active projects"
              fraction={activeCount / FREE_ACTIVE_PROJECT_LIMIT}
            />
            <Text variant="secondary">{describeUsage("free", activeCount)}</Text>
          </PlanCard>
          <ProOffer />
        </>
      )}
      <Text variant="secondary">
        If Pro ends, every project and link keeps working. The free limit then applies only when you
        start or reactivate a project.
      </Text>
    </SettingsLayout>
  )
}
