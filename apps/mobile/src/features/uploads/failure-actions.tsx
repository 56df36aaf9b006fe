import type { ReactNode } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { FieldError } from "@/components/ui/text-field"
import { useAction } from "@/lib/use-action"
import type { Failure, Operation } from "@/sync/operation"

import { DiscardButton } from "./discard-button"

export interface ResolverProps {
  operation: Operation
  failure: Failure
}

export interface Remedy {
  label: string
  apply: () => unknown
}

interface Props {
  operation: Operation
  message: string
  /** The first is the main action. */
  remedies: Remedy[]
  children?: ReactNode
}

/** A failed operation's reason, its remedies, and Discard. */
export function FailureActions({ operation, message, remedies, children }: Props): ReactNode {
  const applyRemedy = useAction(async (remedy: Remedy) => remedy.apply())
  return (
    <>
      <FieldError message={message} />
      {children}
      <ErrorBanner message={applyRemedy.errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        {remedies.map((remedy, index) => (
          <Button
            key={remedy.label}
            label={remedy.label}
            size="compact"
            variant={index === 0 ? "primary" : "secondary"}
            onPress={() => applyRemedy.run(remedy)}
          />
        ))}
        <DiscardButton operation={operation} />
      </View>
    </>
  )
}
