import * as AlertDialog from "@rn-primitives/alert-dialog"
import type { ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"

import { useAction } from "@/lib/use-action"

import { ErrorBanner } from "./banner"
import { Button } from "./button"
import { Overlay } from "./overlay"
import { Text } from "./text"

interface Props {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  /** The dialog closes when this resolves, and shows the reason if it rejects. */
  onConfirm: () => unknown
  onClose: () => void
  /** Shown between the message and the buttons. */
  children?: ReactNode
}

/** Render it only while it is open. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const confirm = useAction(async () => {
    await onConfirm()
    onClose()
  })
  return (
    <Overlay onClose={onClose}>
      <AlertDialog.Root open onOpenChange={onClose} style={styles.container}>
        <AlertDialog.Content style={styles.content}>
          <View className="shrink rounded-3xl border border-border bg-background">
            <ScrollView contentContainerClassName="gap-2 px-5 pb-2 pt-5">
              <AlertDialog.Title asChild>
                <Text variant="title" numberOfLines={4}>
                  {title}
                </Text>
              </AlertDialog.Title>
              <AlertDialog.Description asChild>
                <Text className="text-muted-foreground">{message}</Text>
              </AlertDialog.Description>
            </ScrollView>
            <View className="gap-2 px-5 pb-5 pt-3">
              {children}
              <ErrorBanner message={confirm.errorMessage} />
              <Button
                label={confirmLabel}
                variant={isDestructive ? "destructive" : "primary"}
                isBusy={confirm.isPending}
                onPress={() => confirm.run()}
              />
              <Button label={cancelLabel} variant="secondary" onPress={onClose} />
            </View>
          </View>
        </AlertDialog.Content>
      </AlertDialog.Root>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 16,
    pointerEvents: "box-none",
  },
  content: { width: "100%", maxWidth: 400, maxHeight: "90%" },
})
