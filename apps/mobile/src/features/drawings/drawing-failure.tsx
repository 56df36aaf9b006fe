import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import type { ResolverProps } from "@/features/uploads/failure-actions"
import { FailureResolver } from "@/features/uploads/failure-resolver"

import { RevisionFileResolver } from "./revision-file-resolver"

/** A change to the open drawing that the server refused, with its remedies. */
export function DrawingFailure({ operation, failure }: ResolverProps): ReactNode {
  const Resolver = failure.mediaId ? RevisionFileResolver : FailureResolver
  return (
    <View className="gap-3 rounded-xl border border-border p-3.5">
      <Text variant="strong">{`${operation.title} didn't sync`}</Text>
      <Resolver operation={operation} failure={failure} />
    </View>
  )
}
