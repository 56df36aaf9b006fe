import { useCurrentMember, useRecords } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useServices } from "@/services/services-context"

import { listActiveMembers, type Member } from "./team-rules"

export function useIsOwner(): boolean {
  return useCurrentMember()?.role === "owner"
}

export function useActiveMembers(): Member[] {
  return listActiveMembers(useRecords("member"))
}

/** A project has a client link once it has synced. */
export function useLinkCount(): number {
  return useRecords("project").filter(({ isConfirmed }) => isConfirmed).length
}

interface TeamActions {
  inviteMember: (invitationId: string, email: string) => Promise<void>
  cancelInvitation: (invitationId: string) => Promise<void>
  removeMember: (memberId: string) => Promise<void>
  transferOwnership: (memberId: string) => Promise<void>
  regenerateLinks: () => Promise<void>
}

/** Team changes bypass the outbox: the owner must know that access has changed. */
export function useTeamActions(): TeamActions {
  const { haptics } = useServices()
  const { api, engine } = useWorkspace()

  async function applyChange(request: Promise<unknown>): Promise<void> {
    await request
    await engine.pullChanges()
    haptics.confirmSave()
  }

  return {
    async inviteMember(id, email) {
      await api.client.POST("/invitations", { body: { id, email } })
      await engine.pullChanges()
    },
    cancelInvitation(invitationId) {
      const params = { path: { invitation_id: invitationId } }
      return applyChange(api.client.DELETE("/invitations/{invitation_id}", { params }))
    },
    removeMember(memberId) {
      const params = { path: { member_id: memberId } }
      return applyChange(api.client.DELETE("/members/{member_id}", { params }))
    },
    transferOwnership(memberId) {
      const params = { path: { member_id: memberId } }
      return applyChange(api.client.POST("/members/{member_id}/transfer-ownership", { params }))
    },
    regenerateLinks: () => applyChange(api.client.POST("/projects/share/regenerate")),
  }
}
