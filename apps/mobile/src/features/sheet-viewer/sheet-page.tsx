import { type ReactNode, useState } from "react"
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Text } from "@/components/ui/text"
import { SHEET_ILLUSTRATION } from "@/features/drawings/revision-thumbnail"
import { useAction } from "@/lib/use-action"
import { useColors } from "@/theme/theme"

import type { Size } from "./sheet-geometry"
import type { PageImage } from "./use-page-image"
import { type PageContentProps, ZoomablePage } from "./zoomable-page"

export function SheetPage({ image, ...props }: PageContentProps & { image: PageImage }): ReactNode {
  const [viewport, setViewport] = useState<Size | null>(null)
  const { uri, reportDecodeError } = image
  return (
    <View
      testID="sheet-viewport"
      className="flex-1 overflow-hidden bg-muted"
      // A screen that another one covers can measure as empty.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setViewport(layout)}
    >
      {uri === null && <MissingPage image={image} />}
      {uri !== null && viewport && (
        <ZoomablePage
          key={uri}
          uri={uri}
          viewport={viewport}
          onError={reportDecodeError}
          {...props}
        />
      )}
    </View>
  )
}

function MissingPage({ image }: { image: PageImage }): ReactNode {
  const { errorMessage, isOffline } = image
  const colors = useColors()
  const retry = useAction(image.retryDownload)
  if (errorMessage === null && !isOffline) {
    return (
      <View className="flex-1 justify-center p-4">
        <View className="items-center justify-center gap-3 bg-background" style={styles.sheet}>
          <ActivityIndicator color={colors.foreground} />
          <Text variant="secondary">Loading the sheet…</Text>
        </View>
      </View>
    )
  }
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState
        illustration={SHEET_ILLUSTRATION}
        title={errorMessage ? "This page didn't load" : "Not on this phone yet"}
        message={errorMessage ?? "This page downloads as soon as you're back online."}
      >
        <Button
          label="Retry"
          className="px-10"
          isBusy={retry.isPending}
          onPress={() => retry.run()}
        />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ sheet: { aspectRatio: Math.SQRT2 } })
