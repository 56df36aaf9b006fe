import { screen } from "@testing-library/react-native"
import { createApproval, postDecision } from "@testing/approval-requests"
import { launchApp, pressControl, restartApp, setUpStudio } from "@tests/app-driver"

test("the drawer counts unread decisions across projects", async () => {
  const { owner, project, phone } = await setUpStudio()
  const otherProject = await owner.createProject({ name: "Hill Street Café" })
  await postDecision(project, await createApproval(owner, project))
  await postDecision(otherProject, await createApproval(owner, otherProject))
  await owner.sendJson("POST", `/approvals/${(await createApproval(owner, project)).id}/withdraw`)
  launchApp(phone)

  await pressControl("Menu")

  expect(await screen.findByText("2 new")).toBeOnTheScreen()
})

test("a decision stays read after a restart, and a later one is unread", async () => {
  const { owner, project, phone } = await setUpStudio()
  await postDecision(project, await createApproval(owner, project))
  const laterApproval = await createApproval(owner, project, { title: "Floor tile" })
  launchApp(phone)
  await pressControl("“Bar counter finish” was approved.")
  await screen.findByText("New")

  restartApp(phone)
  await screen.findByText("Courtyard House")
  await postDecision(project, laterApproval, { decision: "rejected" })

  expect(await screen.findByText("“Floor tile” was rejected.")).toBeOnTheScreen()
})
