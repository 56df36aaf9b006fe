import { useIsFocused, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"

import { MessageScreen } from "@/components/layout/message-screen"
import { Button } from "@/components/ui/button"

/** Replaces a screen whose record was deleted while it was open. `noun` is as in "visit". */
export function DeletedRecordScreen({ noun }: { noun: string }): ReactNode {
  const navigation = useNavigation()
  // A screen that is closing after the user's own delete shows nothing.
  if (!useIsFocused()) return null
  return (
    <MessageScreen title={`This ${noun} was deleted`} message="Someone in your studio removed it.">
      <Button label="Go back" className="px-10" onPress={() => navigation.goBack()} />
    </MessageScreen>
  )
}
