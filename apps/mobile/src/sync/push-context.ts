import type { ApiConnection } from "@/api/api-connection"

import type { Outbox } from "./outbox"
import type { RetryPolicy } from "./retry-policy"

/** What the media loop and the record loop share. */
export interface PushContext {
  api: ApiConnection
  outbox: Outbox
  retryPolicy: RetryPolicy
  isOnline(): boolean
}
