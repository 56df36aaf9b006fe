import { Image } from "expo-image"
import ImagePlus from "lucide-react-native/icons/image-plus"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { FieldError } from "@/components/ui/text-field"
import { useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { pickLogo } from "./studio-writes"

export const LOGO_PREVIEW_SIZE = 64

interface Props {
  /** The logo that the user has chosen and not yet saved. */
  uri: string | null
  /** Shown while `uri` is null. */
  savedLogo?: ReactNode
  onChange: (uri: string | null) => void
}

export function LogoRow({ uri, savedLogo, onChange }: Props): ReactNode {
  const services = useServices()
  const chooseLogo = useAction(async () => {
    const chosenUri = await pickLogo(services)
    if (chosenUri) onChange(chosenUri)
  })
  const size = { width: LOGO_PREVIEW_SIZE, height: LOGO_PREVIEW_SIZE }
  const logo = uri ? (
    <Image source={{ uri }} contentFit="contain" style={{ ...size, backgroundColor: "white" }} />
  ) : (
    savedLogo
  )
  return (
    <>
      <View className="flex-row items-center border-b border-border">
        <ListRow
          title={logo ? "Change logo" : "Add a logo"}
          subtitle={logo ? "From your gallery" : "Optional, from your gallery"}
          leading={
            <View
              className="items-center justify-center overflow-hidden rounded-xl bg-muted"
              style={size}
            >
              {logo || <Icon glyph={ImagePlus} size={24} />}
            </View>
          }
          className="flex-1 border-b-0"
          onPress={() => chooseLogo.run()}
        />
        {logo ? (
          <IconButton
            glyph={X}
            label="Remove logo"
            className="-mr-3"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
      <FieldError message={chooseLogo.errorMessage} />
    </>
  )
}
