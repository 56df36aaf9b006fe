import type { ReactNode } from "react"
import { View } from "react-native"

const SHAPES = {
  card: { itemClass: "gap-3", imageClass: "h-36 rounded-xl bg-muted" },
  row: { itemClass: "flex-row items-center gap-3", imageClass: "h-20 w-20 rounded-xl bg-muted" },
  text: { itemClass: "py-2", imageClass: null },
}

export type SkeletonShape = keyof typeof SHAPES

/** A placeholder for a list of photo cards, thumbnail rows or text rows while it loads. */
export function ListSkeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { itemClass, imageClass } = SHAPES[shape]
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-5">
      {[0, 1, 2].map((index) => (
        <View key={index} className={itemClass}>
          {imageClass !== null && <View className={imageClass} />}
          <View className="grow gap-2">
            <View className="h-4 w-1/2 rounded-full bg-muted" />
            <View className="h-3 w-1/3 rounded-full bg-muted" />
          </View>
        </View>
      ))}
    </View>
  )
}
