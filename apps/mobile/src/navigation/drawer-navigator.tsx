import { createDrawerNavigator } from "@react-navigation/drawer"
import Bell from "lucide-react-native/icons/bell"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import House from "lucide-react-native/icons/house"
import Settings from "lucide-react-native/icons/settings"
import type { ReactNode } from "react"

import { ActivityBadge } from "@/features/activity/activity-badge"
import { ActivityScreen } from "@/features/activity/activity-screen"
import { ProjectsScreen } from "@/features/projects/projects-screen"
import { SettingsScreen } from "@/features/settings/settings-screen"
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
  { name: "Activity", glyph: Bell, component: ActivityScreen, badge: <ActivityBadge /> },
  { name: "Uploads", glyph: CloudUpload, component: UploadsScreen, badge: <UploadsBadge /> },
  { name: "Settings", glyph: Settings, component: SettingsScreen },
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
