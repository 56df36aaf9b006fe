import { registerRootComponent } from "expo"

import { App } from "@/app"
import { parseApiUrl } from "@/services/api-url"
import { createDeviceServices } from "@/services/device-services"

import "./global.css"

const services = createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL))

registerRootComponent(() => <App services={services} />)
