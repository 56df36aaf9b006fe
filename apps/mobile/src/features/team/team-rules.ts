import type { Records } from "@/api/types"

export type Member = Records["member"]
export type Invitation = Records["invitation"]

/** A member who has deleted their data has neither a display name nor an email. */
export function getMemberName({ displayName, email }: Member): string {
  return displayName || email || "A former member"
}

export function getMemberInitials(member: Member): string {
  const [firstWord = "", ...otherWords] = getMemberName(member).split(/\s+/)
  const initials = [firstWord, ...otherWords.slice(-1)].map((word) => Array.from(word)[0])
  return initials.join("").toUpperCase()
}

/** Returns the current members: the owner first, then the others by name. */
export function listActiveMembers(members: Member[]): Member[] {
  return members
    .filter(({ isActive }) => isActive)
    .sort(
      (first, second) =>
        Number(second.role === "owner") - Number(first.role === "owner") ||
        getMemberName(first).localeCompare(getMemberName(second)),
    )
}

export function isExpired({ expiresAt }: Invitation): boolean {
  return Date.parse(expiresAt) <= Date.now()
}
