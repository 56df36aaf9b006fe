import type { ReactNode } from "react"

import { StorageSection } from "@/features/offline-drawings/storage-section"

import { AccountSection } from "./account-section"
import { DataSection } from "./data-section"
import { SettingsLayout } from "./settings-layout"
import { StudioSection } from "./studio-section"

export function SettingsScreen(): ReactNode {
  return (
    <SettingsLayout leading="menu" title="Settings">
      <StudioSection />
      <AccountSection />
      <StorageSection />
      <DataSection />
    </SettingsLayout>
  )
}
