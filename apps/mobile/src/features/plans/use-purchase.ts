import { useQuery } from "@tanstack/react-query"
import { useState } from "react"

import { ApiError } from "@/api/api-error"
import { showToast } from "@/components/ui/toast"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { UserFacingError } from "@/lib/errors"
import { type Action, useAction } from "@/lib/use-action"
import type { Billing, StorePlan } from "@/services/billing"
import { useServices } from "@/services/services-context"

type Method = "purchase" | "restore"

const NOTICES = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  nothingToRestore: "This store account has no purchase to restore.",
}

interface Purchase {
  storePlan: StorePlan | undefined
  upgrade: Action<Method>
  pendingMethod: Method | null
  notice: string | null
}

export function usePurchase(billing: Billing, onUpgraded?: () => void): Purchase {
  const { haptics } = useServices()
  const { api, engine } = useWorkspace()
  const [latestMethod, setLatestMethod] = useState<Method | null>(null)
  const [notice, setNotice] = useState<string | null>(null)
  const storePlan = useQuery({ queryKey: ["store-plan"], queryFn: () => billing.getPlan() })

  async function redeemReceipt(receipt: string): Promise<void> {
    try {
      await api.client.POST("/studio/plan", { body: { receipt } })
    } catch (cause) {
      if (cause instanceof ApiError && cause.kind === "refused") throw cause
      throw new UserFacingError(
        "Your purchase is safe, but we couldn't confirm it yet. Tap Restore purchase when you have signal.",
        { cause },
      )
    }
  }

  const upgrade = useAction(async (method: Method) => {
    setLatestMethod(method)
    setNotice(null)
    // The store must not charge for a purchase that the server cannot be told about.
    await api.client.GET("/health")
    const result = await (method === "purchase" ? billing.purchase("pro") : billing.restore())
    if (result.status === "failed") {
      throw new UserFacingError("The store couldn't complete that. Please try again.")
    }
    if (result.status !== "purchased") return setNotice(NOTICES[result.status])
    await redeemReceipt(result.receipt)
    await engine.pullChanges()
    haptics.confirmSave()
    showToast("Your studio is on Pro")
    onUpgraded?.()
  })

  const pendingMethod = upgrade.isPending ? latestMethod : null
  return { storePlan: storePlan.data, upgrade, pendingMethod, notice }
}
