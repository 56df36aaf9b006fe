import { randomUUID } from "node:crypto"

import { StudioClient } from "@testing/studio-client"
import { runCleanups } from "@tests/cleanup"
import { FaultyPhone, NETWORK_FAULTS } from "@tests/model/faulty-phone"
import { Ledger } from "@tests/model/ledger"
import { SAVES } from "@tests/model/saves"
import { waitUntil } from "@tests/wait"
import fc from "fast-check"

import { findBlocker } from "./ordering"

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 10)
const SEED = Number(process.env.SYNC_SEED ?? 1)
const JUSTIFIED_FAILURE_CODES = ["record_deleted", "edit_conflict", "injected"]
const RECORD_TYPES = ["project", "visit", "snag", "milestone", "payment"]

const CONTROLS = {
  injectNetworkFault(faultyPhone, { networkFault, choice }) {
    faultyPhone.networkFaults[choice] = networkFault
  },
  failWrite: (faultyPhone, { choice }) => void (faultyPhone.storageFaults[choice] = "fail"),
  killAtWrite: (faultyPhone, { choice }) => void (faultyPhone.storageFaults[choice] = "kill"),
  restartApp: (faultyPhone) => faultyPhone.restartProcess(),
  toggleSignal: ({ phone }, { choice }) =>
    phone.network.setOnline(!phone.network.isOnline, { emitsEvent: choice > 2 }),
  advanceClock: ({ phone }) => phone.clock.advanceTime(10_000),
  waitForSync: (faultyPhone) => faultyPhone.waitUntilIdle(),
}

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...Object.keys(SAVES)) },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(CONTROLS)) },
    { weight: 3, arbitrary: fc.constantFrom("injectNetworkFault", "waitForSync", "createVisit") },
  ),
  phoneIndex: fc.nat(1),
  choice: fc.nat(7),
  networkFault: fc.constantFrom(...Object.keys(NETWORK_FAULTS)),
})

async function runSave(faultyPhone, ledger, { name, choice }) {
  const { targetType, run } = SAVES[name]
  let expectation
  const isSaved = await faultyPhone.runAction(async (workspace) => {
    const targets = targetType ? workspace.view.listRecords(targetType) : [null]
    const context = { phone: faultyPhone.phone, workspace, ledger, photoCount: choice % 3 }
    if (targets.length > 0) expectation = await run(context, targets[choice % targets.length])
  })
  if (isSaved && expectation) ledger.expectations.push({ ...expectation, name, faultyPhone })
}

/** Lets time pass until each remaining operation has failed or waits for one that has. */
function waitUntilSettled(faultyPhone) {
  return waitUntil(async () => {
    faultyPhone.phone.clock.advanceTime(10_000)
    await faultyPhone.waitUntilIdle()
    const { outbox, engine } = faultyPhone.workspace
    const isSettled = (operation) =>
      operation.status === "failed" || findBlocker(operation, outbox.operations)
    return !engine.statusStore.getState().unauthorizedCode && outbox.operations.every(isSettled)
  })
}

async function discardFailures(faultyPhone) {
  const { outbox, recovery } = faultyPhone.workspace
  while (outbox.operations.length > 0) {
    const { id, failure } = outbox.operations.find(({ status }) => status === "failed")
    expect(JUSTIFIED_FAILURE_CODES).toContain(failure.code)
    await recovery.discardOperation(id)
    await waitUntilSettled(faultyPhone)
  }
}

async function listServerRecords(owner) {
  const { changes } = await owner.sendJson("GET", "/sync")
  return changes.flatMap(({ type, record }) =>
    record && RECORD_TYPES.includes(type) ? [record] : [],
  )
}

/** Returns what the phone shows after a restart without signal. */
async function listStoredRecords(faultyPhone) {
  await faultyPhone.waitUntilIdle()
  faultyPhone.phone.network.setOnline(false)
  await faultyPhone.restartProcess()
  const records = RECORD_TYPES.flatMap((type) => faultyPhone.workspace.view.listRecords(type))
  return records.map(({ syncState: _syncState, isConfirmed: _isConfirmed, ...record }) => record)
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]))
}

async function setUpStudio(ledger) {
  const owner = await StudioClient.createOwner()
  const project = await owner.createProject()
  for (const parent of [project, await owner.createProject()]) {
    ledger.addParent((await owner.createVisit(parent, { note: randomUUID() })).id, parent.id)
  }
  const milestone = {
    projectId: project.id,
    name: "Design",
    billedAmount: "0",
    receivedAmount: "0",
  }
  await owner.sendJson("POST", "/milestones", { id: randomUUID(), ...milestone })
  const members = [owner, await owner.createTeammate()]
  const recordResponse = (text) => (ledger.responseText += text)
  return {
    owner,
    phones: await Promise.all(members.map((member) => FaultyPhone.create(member, recordResponse))),
  }
}

function expectEachSaveOnce(ledger, serverRecords) {
  expect(ledger.listLostSaves(serverRecords)).toEqual([])
  expect(serverRecords.filter(({ note }) => ledger.wasReplacedOnServer(note))).toEqual([])
  const paymentCount = serverRecords.filter(({ milestoneId }) => milestoneId).length
  const receivedAmount =
    serverRecords.find((record) => record.receivedAmount)?.receivedAmount ?? "0.00"
  expect(receivedAmount).toBe(`${paymentCount}.00`)
}

async function checkSequence(steps) {
  const ledger = new Ledger()
  const { owner, phones } = await setUpStudio(ledger)

  for (const step of steps) {
    const phone = phones[step.phoneIndex]
    await (step.name in SAVES ? runSave(phone, ledger, step) : CONTROLS[step.name](phone, step))
  }
  await Promise.all(phones.map((phone) => phone.endFaults()))
  await Promise.all(phones.map(waitUntilSettled))
  expectEachSaveOnce(ledger, await listServerRecords(owner))

  await Promise.all(phones.map(discardFailures))
  const serverRecords = indexById(await listServerRecords(owner))
  for (const faultyPhone of phones) {
    expect(indexById(await listStoredRecords(faultyPhone))).toEqual(serverRecords)
  }
}

test(
  "after any saves and faults, both phones equal the server and no save is lost or repeated",
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 40 })
    const property = fc.asyncProperty(sequenceArbitrary, checkSequence).afterEach(runCleanups)

    // Timing against a real server varies between runs, so shrinking would not converge.
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, endOnFailure: true })
  },
  SEQUENCE_COUNT * 60_000,
)
