import type { ReactNode } from "react"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { ListSkeleton, type SkeletonShape } from "@/components/ui/skeleton"
import { useAction } from "@/lib/use-action"

import { useRefresh, useSyncStatus } from "./use-sync-status"

interface Props {
  shape: SkeletonShape
  children: ReactNode
}

/** Wraps a list's empty state, which is only true once the first download has finished. */
export function AfterFirstDownload({ shape, children }: Props): ReactNode {
  const { hasDownloaded, connection } = useSyncStatus()
  const retry = useAction(useRefresh())
  if (hasDownloaded) return children
  if (connection !== "offline") return <ListSkeleton shape={shape} />
  return (
    <EmptyState
      title="Waiting for a connection"
      message="Your studio's work downloads as soon as you have signal."
    >
      <Button
        label="Try again"
        variant="secondary"
        isBusy={retry.isPending}
        onPress={() => retry.run()}
      />
    </EmptyState>
  )
}
