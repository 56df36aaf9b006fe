import { Alert, Platform } from "react-native"

import type { Billing } from "@/services/billing"
import type { Services } from "@/services/services"

const RECEIPT_KEY = "corbel-dev-receipt"

type Outcome = "purchased" | "cancelled" | "failed"

async function chooseOutcome(): Promise<Outcome> {
  if (Platform.OS === "web") {
    const answer = window.prompt("Fake store: type “buy”, or anything else to fail.", "buy")
    if (answer === null) return "cancelled"
    return answer === "buy" ? "purchased" : "failed"
  }
  return new Promise((resolve) => {
    Alert.alert("Fake store", "Nothing is charged.", [
      { text: "Cancel", style: "cancel", onPress: () => resolve("cancelled") },
      { text: "Fail", onPress: () => resolve("failed") },
      { text: "Buy", onPress: () => resolve("purchased") },
    ])
  })
}

/** Issues the receipts that the development server's fake verifier accepts. */
export function createFakeBilling({ storage, idGenerator }: Services): Billing {
  return {
    async getPlan() {
      const isPurchased = (await storage.getItem(RECEIPT_KEY)) !== null
      return { id: "pro", priceLabel: "₹1,499 a month", isPurchased }
    },
    async purchase() {
      const status = await chooseOutcome()
      if (status !== "purchased") return { status }
      const receipt = `fake-receipt:${idGenerator.generateRecordId()}`
      await storage.setItem(RECEIPT_KEY, receipt)
      return { status, receipt }
    },
    async restore() {
      const receipt = await storage.getItem(RECEIPT_KEY)
      return receipt ? { status: "purchased", receipt } : { status: "nothingToRestore" }
    },
  }
}
