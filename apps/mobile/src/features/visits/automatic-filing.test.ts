import { chooseFiling } from "./automatic-filing"

const DAY_MS = 24 * 60 * 60 * 1000
const PROJECTS = [
  { id: "a", status: "active", createdAt: "2026-01-01" },
  { id: "b", status: "active", createdAt: "2026-03-01" },
  { id: "opened", status: "active", createdAt: "2026-02-01" },
  { id: "archived", status: "archived", createdAt: "2026-04-01" },
]

function buildVisit(projectId, ageInDays, createdBy = "me") {
  return { projectId, createdBy, loggedAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString() }
}

function chooseProjectId(visits, lastOpenedProjectId = "opened") {
  return chooseFiling({ projects: PROJECTS, visits, memberId: "me", lastOpenedProjectId }).projectId
}

test("the most recently logged visit decides", () => {
  expect(chooseProjectId([buildVisit("b", 3), buildVisit("a", 1)])).toBe("a")
})

test("without a visit in seven days, the project opened last is chosen", () => {
  expect(chooseProjectId([buildVisit("a", 7.01)])).toBe("opened")
})

test("a teammate's visit does not count", () => {
  expect(chooseProjectId([buildVisit("a", 6.9), buildVisit("b", 1, "teammate")])).toBe("a")
})

test("an archived project is never chosen", () => {
  expect(chooseProjectId([buildVisit("archived", 1)], "archived")).toBe("b")
})
