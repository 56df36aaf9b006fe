import { useState } from "react"

import { readBody } from "@/api/api-connection"
import type { Records, Schemas } from "@/api/types"
import { showToast } from "@/components/ui/toast"
import type { Project } from "@/features/projects/project-rules"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { buildClientUrl } from "./client-url"

type LinkSettings = Pick<Schemas["ProjectUpdate"], "shareEnabled" | "showFeesToClient">

interface ShareLink {
  url: string
  settings: Required<LinkSettings>
  send: Action<"share" | "copy" | "preview">
  changeSettings: Action<LinkSettings>
  regenerateLink: () => Promise<void>
}

/** Link changes bypass the outbox: the user must know that the old state has ended. */
export function useShareLink(pulledProject: Project): ShareLink {
  const { apiUrl, sharing, launcher, haptics } = useServices()
  const { api, engine } = useWorkspace()
  // The pull after a change can fail, and the screen must not offer a link that no longer works.
  const [response, setResponse] = useState<Records["project"]>(pulledProject)
  const isResponseNewer = Date.parse(response.updatedAt) > Date.parse(pulledProject.updatedAt)
  const project = isResponseNewer ? response : pulledProject
  const url = buildClientUrl(apiUrl, project)
  const params = { path: { project_id: project.id } }

  async function applyChange(request: Promise<{ data?: Records["project"] }>): Promise<void> {
    setResponse(await readBody(request))
    haptics.confirmSave()
    void engine.pullChanges()
  }

  return {
    url,
    settings: project,
    send: useAction(async (method: "share" | "copy" | "preview") => {
      if (method === "share") return sharing.shareText(`Follow ${project.name} here: ${url}`)
      if (method === "preview") return launcher.openUrl(url)
      await sharing.copyText(url)
      showToast("Link copied")
    }),
    changeSettings: useAction((body: LinkSettings) =>
      applyChange(api.client.PATCH("/projects/{project_id}", { params, body })),
    ),
    async regenerateLink() {
      await applyChange(api.client.POST("/projects/{project_id}/share/regenerate", { params }))
      showToast("New link ready to share")
    },
  }
}
