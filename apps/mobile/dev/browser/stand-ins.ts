import { deviceNetwork, type Network } from "@/services/network"
import { devicePhotoPicker } from "@/services/photo-picker"
import type { Services } from "@/services/services"

import { browserCamera } from "./camera"
import { browserDatePicker } from "./date-picker"
import { createBrowserFileStore } from "./file-store"
import { createBrowserViewCapture } from "./view-capture"

const TOKEN_KEY = "corbel-dev-token"

const browserNetwork: Network = {
  ...deviceNetwork,
  subscribeToConnectivity(listener) {
    const controller = new AbortController()
    window.addEventListener("online", () => listener(true), { signal: controller.signal })
    window.addEventListener("offline", () => listener(false), { signal: controller.signal })
    return () => controller.abort()
  },
}

async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: "camera" })).state === "denied"
}

/** Replaces the device services that a browser lacks. `?api=` selects another server. */
export async function createBrowserStandIns(): Promise<Partial<Services>> {
  const apiUrl = new URLSearchParams(window.location.search).get("api")
  return {
    ...(apiUrl && { apiUrl }),
    camera: browserCamera,
    datePicker: browserDatePicker,
    fileStore: await createBrowserFileStore(),
    imageCache: { storeImage: async () => {}, clearImages: async () => {} },
    launcher: {
      openUrl: async (url) => void window.open(url, "_blank", "noopener"),
      openFile: async (uri) => void window.open(uri, "_blank"),
      openSettings: async () => window.alert("On a phone, this opens Settings."),
    },
    network: browserNetwork,
    photoPicker: {
      ...devicePhotoPicker,
      isCameraDenied,
      requestCameraAccess: async () => !(await isCameraDenied()),
    },
    sharing: {
      shareText: async (message) => window.alert(`On a phone, this shares:\n\n${message}`),
      shareFile: async (uri) => void window.open(uri, "_blank"),
      copyText: (text) => navigator.clipboard.writeText(text),
    },
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      removeToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    viewCapture: createBrowserViewCapture(),
  }
}
