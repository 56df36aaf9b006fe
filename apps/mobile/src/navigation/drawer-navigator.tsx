import { createDrawerNavigator } from "@react-navigation/drawer"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import House from "lucide-react-native/icons/house"
import type { ReactNode } from "react"

import { ProjectsScreen } from "@/features/projects/projects-screen"
import { UploadsBadge } from "@/features/uploads/uploads-badge"
import { UploadsScreen } from "@/features/uploads/uploads-screen"

import { DrawerContent, type DrawerDestination } from "./drawer-content"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: { screen: string } | undefined
    }
  }
}

const Drawer = createDrawerNavigator()

const DESTINATIONS: DrawerDestination[] = [
  { name: "Projects", glyph: House, component: ProjectsScreen },
  { name: "Uploads", glyph: CloudUpload, component: UploadsScreen, badge: <UploadsBadge /> },
]

export function DrawerNavigator(): ReactNode {
  return (
    <Drawer.Navigator
      screenOptions={{ headerShown: false, drawerType: "front", drawerStyle: { width: 280 } }}
      drawerContent={(props) => <DrawerContent {...props} destinations={DESTINATIONS} />}
    >
      {DESTINATIONS.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  )
}
