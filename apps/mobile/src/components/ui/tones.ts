import type { ColorToken } from "@/theme/theme"

export type Tone = "neutral" | "solid" | "success" | "warning" | "destructive"

export const TONES: Record<Tone, { surfaceClass: string; textClass: string; color: ColorToken }> = {
  neutral: {
    surfaceClass: "bg-muted",
    textClass: "text-muted-foreground",
    color: "muted-foreground",
  },
  solid: { surfaceClass: "bg-foreground", textClass: "text-background", color: "background" },
  success: { surfaceClass: "bg-success-surface", textClass: "text-success", color: "success" },
  warning: { surfaceClass: "bg-warning-surface", textClass: "text-warning", color: "warning" },
  destructive: {
    surfaceClass: "bg-destructive-surface",
    textClass: "text-destructive",
    color: "destructive",
  },
}
