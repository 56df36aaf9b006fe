export const STUDIO_MESSAGES: Record<string, string> = {
  already_in_team: "This person is already in your team.",
  invalid_receipt: "The store didn't confirm this purchase. It may have expired.",
  member_removed: "This person is no longer in your team.",
  owner_cannot_leave: "You own this studio. Make someone else the owner first.",
  plan_limit: "The free plan has no room for another active project.",
  purchases_unavailable: "Purchases are unavailable. Ask whoever runs your Corbel server for Pro.",
  receipt_in_use: "This purchase already belongs to another studio.",
  too_many_invitations: "You can send 20 invitations a day, and 3 to one person. Try tomorrow.",
}
