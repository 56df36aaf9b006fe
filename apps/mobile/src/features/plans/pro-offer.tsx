import Info from "lucide-react-native/icons/info"
import type { ReactNode } from "react"

import { Banner, ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { useIsOwner } from "@/features/team/use-team"
import type { Billing } from "@/services/billing"
import { useServices } from "@/services/services-context"

import { PlanCard } from "./plan-card"
import { usePurchase } from "./use-purchase"

const UNAVAILABLE_MESSAGE =
  "Purchases are unavailable in this version of Corbel. Whoever runs your Corbel server can move your studio to Pro."
const ALREADY_PURCHASED_MESSAGE = "This store account already has Pro. Restore it at no charge."

interface Props {
  onUpgraded?: () => void
}

export function ProOffer({ onUpgraded }: Props): ReactNode {
  const { billing } = useServices()
  const isOwner = useIsOwner()
  if (isOwner && billing) return <StoreOffer billing={billing} onUpgraded={onUpgraded} />
  return (
    <PlanCard plan="pro">
      <Banner
        glyph={Info}
        message={isOwner ? UNAVAILABLE_MESSAGE : "Ask your studio's owner to upgrade."}
      />
    </PlanCard>
  )
}

function StoreOffer({ billing, onUpgraded }: Props & { billing: Billing }): ReactNode {
  const { storePlan, upgrade, pendingMethod, notice } = usePurchase(billing, onUpgraded)
  const message = notice ?? (storePlan?.isPurchased ? ALREADY_PURCHASED_MESSAGE : null)
  return (
    <PlanCard plan="pro" priceLabel={storePlan?.priceLabel}>
      {message !== null && <Banner glyph={Info} message={message} />}
      <ErrorBanner message={upgrade.errorMessage} />
      <Button
        label="Upgrade to Pro"
        isBusy={pendingMethod === "purchase"}
        onPress={() => upgrade.run("purchase")}
      />
      <Button
        label="Restore purchase"
        variant="ghost"
        size="compact"
        className="-my-1"
        isBusy={pendingMethod === "restore"}
        onPress={() => upgrade.run("restore")}
      />
    </PlanCard>
  )
}
