import { screen } from "@testing-library/react-native"
import { launchApp, openProject } from "@tests/app-driver"
import { saveVisit, setUpSyncedPhone } from "@tests/sync-driver"
import { Image } from "expo-image"

test("queued photos display after the document directory has moved", async () => {
  const context = await setUpSyncedPhone()
  const { phone } = context
  phone.network.setOnline(false)
  await saveVisit(context, { photoCount: 3 })
  phone.killProcess()
  phone.fileStore.relocateDocuments()

  launchApp(phone)
  await openProject()
  await screen.findByText("Pending")

  const shownUris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)
  const storedUris = (await phone.listUploadFiles()).map(phone.fileStore.getUri)
  expect(new Set(shownUris)).toEqual(new Set(storedUris))
})
