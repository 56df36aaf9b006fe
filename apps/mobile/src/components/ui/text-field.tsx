import { type ReactNode, type Ref, useState } from "react"
import { TextInput, type TextInputProps, View } from "react-native"

import { mergeClasses } from "@/lib/class-names"
import { useAnnouncement } from "@/lib/use-announcement"
import { useColors } from "@/theme/theme"

import { Text } from "./text"

export interface TextFieldProps extends TextInputProps {
  label: string
  isOptional?: boolean
  error?: string | null
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isOptional,
  error,
  className,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  useAnnouncement(error)
  return (
    <View className="gap-2">
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="secondary" className="font-normal">
            {" "}
            (optional)
          </Text>
        )}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors["muted-foreground"]}
        cursorColor={colors.foreground}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={mergeClasses(
          // A line height would push single-line text off centre on iOS, hence `text-[16px]`.
          "min-h-[52px] rounded-xl border border-muted bg-muted px-4 py-3 text-[16px] text-foreground outline-none",
          props.multiline && "min-h-24",
          isFocused && "border-foreground",
          error && "border-destructive",
          className,
        )}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      <FieldError message={error} />
    </View>
  )
}

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null
  return (
    <Text role="alert" aria-live="polite" className="text-sm text-destructive">
      {message}
    </Text>
  )
}
