import ArrowLeft from "lucide-react-native/icons/arrow-left"
import SearchGlyph from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { TextInput, View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenList } from "@/components/layout/screen-list"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"
import { Text } from "@/components/ui/text"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useRefresh } from "@/features/workspace/use-sync-status"
import type { ScreenProps } from "@/lib/routes"
import { capitalizeText } from "@/lib/text"
import { useColors } from "@/theme/theme"

import { ResultRow } from "./result-row"
import { type SearchItem, useSearch } from "./use-search"

const MAGNIFIER_ILLUSTRATION: Illustration = {
  outline: "M52 34a31 31 0 1 0 62 0a31 31 0 1 0-62 0M105 56l24 24M63 34a20 20 0 0 1 20-20",
  guides: DIMENSION_GUIDES,
}
const INTRODUCTION = {
  title: "Search your studio",
  message:
    "Find projects, clients, notes, drawings, approvals and snags, even without signal. For a snag by number, type it as #15.",
}
const NO_RESULTS = { title: "Nothing found", message: "Check the spelling, or try fewer words." }

export function SearchScreen({ navigation }: ScreenProps<"Search">): ReactNode {
  const colors = useColors()
  const { query, terms, items, setQuery, expandGroup } = useSearch()

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    switch (item.kind) {
      case "result":
        return <ResultRow result={item.result} terms={terms} />
      case "heading":
        return (
          <View className="flex-row items-baseline justify-between pt-5">
            <Text role="heading" variant="heading">
              {capitalizeText(`${item.type}s`)}
            </Text>
            <Text variant="secondary">{item.resultCount}</Text>
          </View>
        )
      case "expander":
        return (
          <Button
            label={`Show all ${item.resultCount} ${item.type}s`}
            variant="secondary"
            size="compact"
            className="mt-3 self-start"
            onPress={() => expandGroup(item.type)}
          />
        )
    }
  }

  return (
    <Screen>
      <View className="flex-row items-center py-1 pl-1 pr-4">
        <IconButton glyph={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
        <View className="flex-1 flex-row items-center rounded-full bg-muted pl-4">
          <Icon glyph={SearchGlyph} color="muted-foreground" />
          <TextInput
            role="searchbox"
            aria-label="Search"
            placeholder="Search"
            placeholderTextColor={colors["muted-foreground"]}
            value={query}
            onChangeText={setQuery}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxFontSizeMultiplier={2}
            className="min-h-12 min-w-0 flex-1 px-2.5 text-[16px] text-foreground outline-none"
          />
          {query !== "" && (
            <IconButton glyph={X} label="Clear search" onPress={() => setQuery("")} />
          )}
        </View>
      </View>
      <ScreenList
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.kind}
        keyboardDismissMode="on-drag"
        onRefresh={useRefresh()}
        ListEmptyComponent={
          // Not stretched to the screen's height, so that the keyboard does not cover it.
          <View className="pt-3">
            <AfterFirstDownload shape="row">
              <EmptyState
                illustration={MAGNIFIER_ILLUSTRATION}
                {...(terms.length > 0 ? NO_RESULTS : INTRODUCTION)}
              />
            </AfterFirstDownload>
          </View>
        }
      />
      <QuickVisitButton />
    </Screen>
  )
}
