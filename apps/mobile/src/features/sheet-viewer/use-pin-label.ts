import type { SnagPin } from "@/features/snags/snag-rules"
import { useRecord } from "@/features/workspace/use-records"

import { describePin } from "./pin-rules"

/** Returns null without a pin, and for a pin whose drawing has been deleted. */
export function usePinLabel(pin: SnagPin | null | undefined): string | null {
  const revision = useRecord("drawingRevision", pin?.revisionId)
  const drawing = useRecord("drawing", revision?.drawingId)
  return pin && revision && drawing ? describePin(pin, drawing, revision) : null
}
