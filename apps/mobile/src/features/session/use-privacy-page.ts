import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

/** Returns the action that opens the server's privacy page in the browser. */
export function usePrivacyPage(): Action {
  const { apiUrl, launcher } = useServices()
  return useAction(() => launcher.openUrl(`${apiUrl}/privacy`))
}
