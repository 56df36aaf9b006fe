import { screen } from "@testing-library/react-native"
import {
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  setUpStudio,
} from "@tests/app-driver"

async function openProjectForm() {
  const studio = await setUpStudio()
  await studio.owner.createVisit(studio.project)
  launchApp(studio.phone)
  await openProject()
  await pressControl("Project options")
  await pressControl("Edit project")
  return studio
}

test("the project menu hands a project over", async () => {
  const { owner, phone } = await setUpStudio()
  launchApp(phone)
  await openProject()
  await pressControl("Project options")

  await pressControl("Hand over")
  await pressControl("Hand over project")

  await expectServerRecords(owner, "project", [{ status: "handedOver" }])
})

test("a new project is saved without surrounding spaces", async () => {
  const { owner, project, phone } = await setUpStudio()
  launchApp(phone)
  await pressControl("Add project")
  await fillField("Project name", " Garden Flat ")
  await fillField("Client name", "Banyan Court ")

  await pressControl("Create project")

  await expectServerRecords(owner, "project", [
    project,
    { name: "Garden Flat", clientName: "Banyan Court" },
  ])
})

test("a project needs a name", async () => {
  await openProjectForm()
  await fillField("Project name", " ")

  await pressControl("Save changes")

  expect(await screen.findByText("Enter the project's name.")).toBeOnTheScreen()
})

test("an archived project is listed under Archived", async () => {
  await openProjectForm()
  await pressControl("Archived", "radio")
  await pressControl("Save changes")
  await pressControl("Back")

  await pressControl("Archived 1", "radio")

  expect(await screen.findByText("Courtyard House")).toBeOnTheScreen()
})

test("leaving an edited form asks first", async () => {
  await openProjectForm()
  await fillField("Project name", "Renamed")

  await pressControl("Close")

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
})

test("deleting a project deletes its visits", async () => {
  const { owner } = await openProjectForm()

  await pressControl("Delete project")
  await pressControl("Delete")

  await expectServerRecords(owner, "visit", [])
})

test("before the first download, an offline phone does not claim to have no projects", async () => {
  const { phone } = await setUpStudio()
  phone.network.setOnline(false)

  launchApp(phone)

  expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen()
})
