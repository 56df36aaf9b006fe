import { createApproval } from "../../../testing/approval-requests"
import { createDrawing, createRevision } from "../../../testing/drawings"
import { getSandbox } from "../../../testing/sandbox"
import { findRecord, getDemoClientUrl, getDemoPhotoPath, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await captureApp(driver)
  await captureUnsyncedRequests(driver)
  await captureChangesElsewhere(driver)
  await captureClientPages(driver)
}

async function captureApp(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/new updates/)
  await driver.captureScreen("activity")
  await driver.pressControl(/Happy with the wider kitchen/)
  await driver.captureScreen("request-approved")
  await driver.pressControl("Back")
  await driver.pressControl("Menu")
  await driver.pressControl("Projects")

  await driver.pressControl(/^Hill Street Café/)
  await driver.pressControl("Approvals", "tab")
  await driver.captureScreen("approvals-empty")
  await driver.pressControl("New request")
  await driver.fillField("Title", "Counter top")
  await driver.chooseFiles(
    "Gallery",
    ["material-marble", "material-oak-veneer"].map(getDemoPhotoPath),
  )
  await driver.waitForText("2 of 5")
  await driver.pressControl("Client picks one", "switch")
  await driver.fillField("Option 1", "White marble")
  await driver.pressControl("Request approval")
  await driver.captureScreen("request-form")
  await driver.pressControl("Close")
  await driver.pressControl("Discard")
  await driver.pressControl("Back")

  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Approvals", "tab")
  await driver.captureScreen("approvals")
  await driver.pressControl(/^Bar counter finish/)
  await driver.captureScreen("request-waiting")
}

async function captureUnsyncedRequests(driver: Driver): Promise<void> {
  await driver.pressButtons("Back", "Back", /^Orchard Pavilion/)
  await driver.pressControl("Approvals", "tab")
  await driver.setOffline(true)
  await driver.pressButtons("New request", /^Link a drawing/)
  await driver.captureScreen("link-drawing-empty")
  await driver.pressControl("Close")
  await driver.fillField("Title", "Door handles")
  await driver.pressControl("Request approval")
  await driver.captureScreen("request-pending")

  await driver.setOffline(false)
  await driver.waitForText(/^Waiting$/)
  await driver.setOffline(true)
  await driver.pressButtons("Withdraw request", "Withdraw")
  await driver.captureScreen("request-withdrawing")
  await driver.setOffline(false)
  await driver.pressControl("Back")
}

async function captureChangesElsewhere(driver: Driver): Promise<void> {
  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Orchard Pavilion")
  const drawing = await createDrawing(owner, project)
  const { id: revisionId } = await createRevision(owner, drawing)
  await createApproval(owner, project, { type: "drawing", title: "Pavilion layout", revisionId })
  await owner.sendJson("PATCH", `/projects/${project.id}`, { shareEnabled: false })
  await driver.pressControl(/^Pavilion layout/)
  await driver.waitForText("The client link is off")
  await driver.findControl("Open Rev A").waitFor()
  await driver.captureScreen("request-link-off")

  await createRevision(owner, drawing, { label: "B" })
  await driver.waitForText("Ask again with Rev B")
  await driver.captureScreen("request-superseded")

  await owner.sendJson("DELETE", `/projects/${project.id}`)
  await driver.waitForText("This request was deleted")
  await driver.captureScreen("request-deleted")
}

async function captureClientPages(driver: Driver): Promise<void> {
  const { page } = driver
  await page.goto(await getDemoClientUrl())
  await driver.capturePage("client-project")
  await page.goto(getSandbox().url + (await page.locator("[data-request]").getAttribute("action")))
  await driver.pressControl("White marble", "radio")
  await driver.capturePage("client-request")
  await driver.fillField("Comment (optional)", "Honed, not polished, please.")
  await driver.pressControl("Approve")
  await driver.captureScreen("client-confirmation")
  await driver.pressControl("Yes, approve")
  await driver.waitForText("Decision receipt")
  await driver.capturePage("client-receipt")
  await driver.capturePrint("client-receipt")
}
