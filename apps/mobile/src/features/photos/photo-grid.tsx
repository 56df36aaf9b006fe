import { Children, isValidElement, type ReactNode } from "react"
import { View } from "react-native"

/** Lays its children out as square tiles, three to a row. */
export function PhotoGrid({ children }: { children: ReactNode }): ReactNode {
  const tiles = Children.toArray(children).filter(isValidElement)
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {tiles.map((tile) => (
        <View key={tile.key} className="w-[33.33%] p-[3px]">
          <View className="aspect-square w-full overflow-hidden rounded-xl bg-muted">{tile}</View>
        </View>
      ))}
    </View>
  )
}
