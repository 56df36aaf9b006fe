import { screen } from "@testing-library/react-native"
import { createApproval, postDecision } from "@testing/approval-requests"
import { launchApp, openProject, pressControl, restartApp, setUpStudio } from "@tests/app-driver"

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

test("a decision read on its own screen is the only one marked read", async () => {
  const { owner, project, phone } = await setUpStudio()
  await postDecision(project, await createApproval(owner, project))
  await postDecision(project, await createApproval(owner, project, { title: "Floor tile" }))
  launchApp(phone)
  await openProject("Courtyard House", "Approvals")
  await pressControl(/Floor tile/)
  await screen.findByText("Material approval")

  await pressControl("Back")
  await pressControl("Back")

  await pressControl("“Bar counter finish” was approved.")
  expect(await screen.findAllByText("New")).toHaveLength(1)
})

test("a decision that arrives on its open screen stays read after a restart", async () => {
  const { owner, project, phone } = await setUpStudio()
  await postDecision(project, await createApproval(owner, project))
  const approval = await createApproval(owner, project, { title: "Floor tile" })
  launchApp(phone)
  await openProject("Courtyard House", "Approvals")
  await pressControl(/Floor tile/)
  await postDecision(project, approval)
  await screen.findByText(/approved this/)
  await pressControl("Back")

  restartApp(phone)

  expect(await screen.findByText("“Bar counter finish” was approved.")).toBeOnTheScreen()
})
