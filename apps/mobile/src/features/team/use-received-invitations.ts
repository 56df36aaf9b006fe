import { useQuery } from "@tanstack/react-query"

import { type ApiConnection, readBody } from "@/api/api-connection"
import { ApiError } from "@/api/api-error"
import type { Schemas } from "@/api/types"
import { showToast } from "@/components/ui/toast"
import { useSessionManager } from "@/features/session/session-context"

/** An account without a studio has no WebSocket to announce a new invitation. */
const POLL_INTERVAL_MS = 10_000

export type ReceivedInvitation = Schemas["ReceivedInvitationRead"]

interface ReceivedInvitations {
  invitations: ReceivedInvitation[]
  isLoading: boolean
  joinStudio: (invitationId: string) => Promise<void>
}

export function useReceivedInvitations(api: ApiConnection, email: string): ReceivedInvitations {
  const manager = useSessionManager()
  const { data, isFetched, refetch } = useQuery({
    queryKey: ["received-invitations", email],
    queryFn: () => readBody(api.client.GET("/account/invitations")),
    refetchInterval: POLL_INTERVAL_MS,
  })

  async function joinStudio(invitationId: string): Promise<void> {
    const params = { path: { invitation_id: invitationId } }
    try {
      await api.client.POST("/invitations/{invitation_id}/accept", { params })
    } catch (error) {
      // A retry after a lost response is refused too, so the membership decides the outcome.
      if (!(error instanceof ApiError && error.kind === "refused")) throw error
    }
    if (await manager.refreshMembership()) return
    await refetch()
    showToast("That invitation is no longer open")
  }

  return { invitations: data ?? [], isLoading: !isFetched, joinStudio }
}
