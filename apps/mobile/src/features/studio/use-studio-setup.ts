import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"

import { type ApiConnection, readBody } from "@/api/api-connection"
import { ApiError } from "@/api/api-error"
import { showToast } from "@/components/ui/toast"
import { useSessionManager } from "@/features/session/session-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { studioFormSchema, type StudioFormValues } from "./studio-rules"
import { saveLogo } from "./studio-writes"

interface StudioSetup {
  form: UseFormReturn<StudioFormValues>
  logoUri: string | null
  setLogoUri: (uri: string | null) => void
  save: Action
}

export function useStudioSetup(api: ApiConnection): StudioSetup {
  const services = useServices()
  const manager = useSessionManager()
  // One id for every attempt makes a retry after a lost response harmless.
  const [studioId] = useState(() => services.idGenerator.generateRecordId())
  const [logoUri, setLogoUri] = useState<string | null>(null)
  const form = useForm({
    resolver: zodResolver(studioFormSchema),
    defaultValues: {
      name: "",
      currency: services.locale.getCurrency() ?? "USD",
      timeZone: services.locale.getTimeZone() ?? "UTC",
    },
  })

  async function createStudio(values: StudioFormValues): Promise<void> {
    try {
      const studio = await readBody(
        api.client.POST("/studio", { body: { id: studioId, ...values } }),
      )
      const workspace = await manager.refreshMembership()
      services.haptics.confirmSave()
      if (workspace && logoUri) {
        await saveLogo(workspace, studio, logoUri).catch(() =>
          showToast("Your logo wasn't saved. Add it in Settings."),
        )
      }
    } catch (error) {
      // The account set up its studio on another phone, or before the app was restarted.
      if (error instanceof ApiError && error.code === "already_member")
        await manager.refreshMembership()
      else throw error
    }
  }

  return {
    form,
    logoUri,
    setLogoUri,
    save: useAction(() => form.handleSubmit(createStudio)()),
  }
}
