import { execFileSync } from "node:child_process"
import path from "node:path"

import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn"
import { registerCSS, render, screen, setupAllComponents } from "react-native-css-interop/test"

import { Button } from "@/components/ui/button"

import { Theme } from "./theme"

/** Tailwind takes these ordinary words of the source for classes. */
const NON_CLASS_WORDS =
  /^(block|blur|contents|filter|fixed|grid|inline|outline|resize|static|table|visible)$/
/** It removes the browser's focus ring, which a phone does not draw. */
const PREVIEW_ONLY_CLASS = "outline-none"

const css = execFileSync("npx", ["tailwindcss", "--input", "global.css", "--no-autoprefixer"], {
  cwd: path.join(__dirname, "../.."),
  env: { ...process.env, NATIVEWIND_OS: "ios" },
  encoding: "utf8",
  stdio: "pipe",
})

test("every class in the source has an effect on a phone", () => {
  const { rules } = cssToReactNativeRuntime(css)

  const ignoredClasses = Object.keys(rules).filter(
    (name) => rules[name].warnings && !NON_CLASS_WORDS.test(name) && name !== PREVIEW_ONLY_CLASS,
  )

  expect(ignoredClasses).toEqual([])
})

test.each([
  ["light", "#141414"],
  ["dark", "#F7F7F5"],
])("a button gets its native size and its %s colour", (themeName, expectedColor) => {
  setupAllComponents()
  registerCSS(css, { inlineRem: 16 })

  render(
    <Theme name={themeName}>
      <Button label="Save" />
    </Theme>,
  )

  expect(screen.getByRole("button")).toHaveStyle({
    backgroundColor: expectedColor,
    minHeight: 52,
    paddingLeft: 20,
  })
})
