/** An error whose message is written for the app's users. */
export class UserFacingError extends Error {}

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message
  console.error(error)
  return "Something went wrong. Please try again."
}
