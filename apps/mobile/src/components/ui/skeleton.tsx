import type { ReactNode } from "react"
import { View } from "react-native"

/** Stands in for a list of photo cards or thumbnail rows during the first download. */
export function ListSkeleton({ shape }: { shape: "card" | "row" }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-5">
      {[0, 1, 2].map((index) => (
        <View key={index} className={shape === "card" ? "gap-3" : "flex-row items-center gap-3"}>
          <View
            className={
              shape === "card" ? "h-36 rounded-xl bg-muted" : "h-20 w-20 rounded-xl bg-muted"
            }
          />
          <View className="grow gap-2">
            <View className="h-4 w-1/2 rounded-full bg-muted" />
            <View className="h-3 w-1/3 rounded-full bg-muted" />
          </View>
        </View>
      ))}
    </View>
  )
}
