import Send from "lucide-react-native/icons/send"
import { type ReactNode, useState } from "react"

import { Button } from "@/components/ui/button"
import { OptionSheet } from "@/components/ui/option-sheet"
import { MediaImage } from "@/features/photos/media-image"

import type { ContractorShare } from "./use-contractor-share"

interface Props extends Pick<ContractorShare, "send"> {
  photoIds: string[]
  isPrimary: boolean
}

/** The shared image holds one photo, so the user chooses among several, such as the marked one. */
export function SendButton({ photoIds, isPrimary, send }: Props): ReactNode {
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false)
  return (
    <>
      <Button
        label="Send to contractor"
        glyph={Send}
        variant={isPrimary ? "primary" : "secondary"}
        className="shrink grow-[2] px-2"
        isBusy={send.isPending}
        onPress={() =>
          photoIds.length > 1 ? setIsChoosingPhoto(true) : send.run(photoIds[0] ?? null)
        }
      />
      {isChoosingPhoto && (
        <OptionSheet
          title="Which photo shows it best?"
          options={photoIds.map((photoId, index) => ({
            value: photoId,
            title: `Photo ${index + 1}`,
            leading: <MediaImage mediaId={photoId} width={400} className="h-20 w-20 rounded-xl" />,
          }))}
          value={null}
          onSelect={send.run}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </>
  )
}
