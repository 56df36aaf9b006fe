import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { MediaImage } from "@/features/photos/media-image"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useAction } from "@/lib/use-action"

import { FailureActions, type ResolverProps } from "./failure-actions"

/** Two members added photos to one record, and together they exceed its limit. */
export function ExcessPhotosResolver({ operation, failure }: ResolverProps): ReactNode {
  const { recovery } = useWorkspace()
  const remove = useAction((mediaId: string) => recovery.removeFile(operation.id, mediaId))
  const retry = { label: "Retry", apply: () => recovery.retryOperation(operation.id) }
  return (
    <FailureActions operation={operation} message={failure.message} remedies={[retry]}>
      <View>
        {operation.files.map(({ mediaId }, index) => (
          <ListRow
            key={mediaId}
            title={`Leave out photo ${index + 1}`}
            leading={<MediaImage mediaId={mediaId} className="h-12 w-12 rounded-lg" />}
            trailing={<Icon glyph={X} />}
            onPress={() => remove.run(mediaId)}
          />
        ))}
      </View>
      <ErrorBanner message={remove.errorMessage} />
    </FailureActions>
  )
}
