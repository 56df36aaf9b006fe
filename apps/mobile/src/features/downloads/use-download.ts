import { useEffect, useRef, useState } from "react"

import type { DownloadOptions } from "@/api/download"
import { useAction } from "@/lib/use-action"

interface DownloadTask {
  /** Names the file for the user while it downloads. */
  title: string
  /** Resolves with the local URI. */
  loadFile: (options: DownloadOptions) => Promise<string>
  onLoad: (uri: string) => Promise<void>
}

export interface Download {
  /** Null unless a download is running. */
  progress: { title: string; fraction: number } | null
  errorMessage: string | null
  startDownload: (task: DownloadTask) => void
  cancelDownload: () => void
}

/** Runs one download at a time, and cancels it when the screen closes. */
export function useDownload(): Download {
  const controller = useRef<AbortController | null>(null)
  const [title, setTitle] = useState<string | null>(null)
  const [percent, setPercent] = useState(0)

  const action = useAction(async (task: DownloadTask) => {
    controller.current = new AbortController()
    const { signal } = controller.current
    setPercent(0)
    setTitle(task.title)
    try {
      const uri = await task
        .loadFile({ signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) })
        .finally(() => setTitle(null))
      if (!signal.aborted) await task.onLoad(uri)
    } catch (error) {
      if (!signal.aborted) throw error
    }
  })

  useEffect(() => () => controller.current?.abort(), [])

  return {
    progress: title === null ? null : { title, fraction: percent / 100 },
    errorMessage: action.errorMessage,
    startDownload: action.run,
    cancelDownload: () => controller.current?.abort(),
  }
}
