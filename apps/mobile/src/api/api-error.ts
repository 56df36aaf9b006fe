import { UserFacingError } from "@/lib/errors"
import type { HttpResult } from "@/services/file-store"

import { getErrorMessage } from "./error-messages"
import type { Schemas } from "./types"

/** After a `transient` or `offline` error the server may or may not have applied the request. */
export type ApiErrorKind = "offline" | "transient" | "unauthorized" | "refused"

export class ApiError extends UserFacingError {
  constructor(
    readonly kind: ApiErrorKind,
    readonly code: string,
    detail?: string,
  ) {
    super(getErrorMessage(code, detail))
  }
}

const API_MARKER_HEADER = "X-Corbel-Api"
const CAPTIVE_PORTAL_STATUS = 511

/** Returns null for a success response of the API. */
export function findResponseError({ status, headers, body }: HttpResult): ApiError | null {
  const isTransient = status === 408 || status === 429 || status >= 500
  if (!headers.has(API_MARKER_HEADER)) {
    // The response comes from the server's reverse proxy or from a captive portal.
    if (status === 413) return new ApiError("refused", "body_too_large")
    if (isTransient && status !== CAPTIVE_PORTAL_STATUS) {
      return new ApiError("transient", "server_error")
    }
    return new ApiError("offline", "offline")
  }
  if (status < 400) return null

  const { code, detail } = JSON.parse(body) as Schemas["ErrorRead"]
  if (status === 401) return new ApiError("unauthorized", code, detail)
  return new ApiError(isTransient ? "transient" : "refused", code, detail)
}
