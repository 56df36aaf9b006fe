import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { type ReactNode, Suspense, use } from "react"
import { Platform } from "react-native"

import { App } from "@/app"
import { createDeviceServices } from "@/services/device-services"
import type { Services } from "@/services/services"

import { createBrowserStandIns } from "./browser/stand-ins"
import { createFakeBilling } from "./fake-billing"

import "../global.css"

function getApiUrl(): string {
  const metroHostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:8000`
}

async function createServices(): Promise<Services> {
  const deviceServices = createDeviceServices(getApiUrl())
  const services = { ...deviceServices, billing: createFakeBilling(deviceServices) }
  return Platform.OS === "web" ? { ...services, ...(await createBrowserStandIns()) } : services
}

const servicesPromise = createServices()

function DevelopmentApp(): ReactNode {
  return <App services={use(servicesPromise)} />
}

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
))
