import { execFile } from "node:child_process"
import { randomBytes, randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import path from "node:path"
import { promisify } from "node:util"

import type {
  ChangePage,
  OwnerType,
  Records,
  RecordType,
  Schemas,
} from "../apps/mobile/src/api/types"
import {
  DEMO_MEDIA_DIRECTORY,
  findLatestCode,
  getSandbox,
  readMail,
  SERVER_DIRECTORY,
} from "./sandbox"

export const LOGO_PATH = path.join(DEMO_MEDIA_DIRECTORY, "studio-logo.png")
export const PHOTO_PATH = path.join(__dirname, "photo.jpg")

export function generateEmail(): string {
  return `${randomUUID()}@example.com`
}

/** A documentation-range address for `X-Forwarded-For`, so that tests share no rate limit. */
export function generateClientAddress(): string {
  return `2001:db8::${randomBytes(2).toString("hex")}:${randomBytes(2).toString("hex")}`
}

/** A member who calls the sandbox's API directly, to arrange and inspect a test's data. */
export class StudioClient {
  token = ""
  studioId = ""
  memberId = ""
  private readonly address = generateClientAddress()

  constructor(readonly email = generateEmail()) {}

  static async createOwner(fields: Partial<Schemas["StudioCreate"]> = {}): Promise<StudioClient> {
    const client = new StudioClient()
    await client.signIn()
    const defaults = { name: "Studio Verandah", currency: "INR", timeZone: "Asia/Kolkata" }
    await client.sendJson("POST", "/studio", { id: randomUUID(), ...defaults, ...fields })
    await client.loadMembership()
    return client
  }

  async signIn(): Promise<void> {
    await this.sendJson("POST", "/auth/request-code", { email: this.email })
    const body = { email: this.email, code: findLatestCode(await readMail(this.email)) }
    this.token = (await this.sendJson<Schemas["TokenRead"]>("POST", "/auth/verify", body)).token
  }

  async loadMembership(): Promise<void> {
    const { member } = await this.sendJson<Schemas["SessionRead"]>("GET", "/auth/session")
    this.memberId = member?.id ?? ""
    this.studioId = member?.studioId ?? ""
  }

  inviteMember(email: string): Promise<Records["invitation"]> {
    return this.sendJson("POST", "/invitations", { id: randomUUID(), email })
  }

  async createTeammate(displayName?: string): Promise<StudioClient> {
    const teammate = new StudioClient()
    await teammate.signIn()
    const invitation = await this.inviteMember(teammate.email)
    await teammate.sendJson("POST", `/invitations/${invitation.id}/accept`)
    await teammate.loadMembership()
    await teammate.sendJson("PATCH", `/members/${teammate.memberId}`, { displayName })
    return teammate
  }

  /** Runs the operator's command, because the production entry verifies no receipts. */
  async setPlan(plan: Schemas["Plan"]): Promise<void> {
    await promisify(execFile)("poetry", ["run", "corbel", "set-plan", this.email, plan], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: getSandbox().databaseUrl },
    })
  }

  sendJson<Result>(method: string, route: string, body?: object): Promise<Result> {
    const headers = { "Content-Type": "application/json" }
    return this.sendRequest(route, { method, headers, body: body && JSON.stringify(body) })
  }

  /** Returns the media id. */
  async uploadMedia(ownerType: OwnerType, ownerId: string, filePath = PHOTO_PATH): Promise<string> {
    const id = randomUUID()
    const body = new FormData()
    Object.entries({ id, ownerType, ownerId }).forEach(([name, value]) => body.append(name, value))
    body.append("file", new Blob([await readFile(filePath)]))
    await this.sendRequest("/media", { method: "POST", body })
    return id
  }

  createProject(fields: Partial<Schemas["ProjectCreate"]> = {}): Promise<Records["project"]> {
    const defaults = { id: randomUUID(), name: "Courtyard House", clientName: "Lake Road Estates" }
    return this.sendJson("POST", "/projects", { ...defaults, ...fields })
  }

  async createVisit(
    project: { id: string },
    fields: Partial<Schemas["VisitCreate"]> = {},
    photoPaths: string[] = [],
  ): Promise<Records["visit"]> {
    const id = randomUUID()
    const photoIds = await Promise.all(
      photoPaths.map((file) => this.uploadMedia("visit", id, file)),
    )
    const defaults = { id, projectId: project.id, date: "2026-12-08", note: "Second coat done." }
    return this.sendJson("POST", "/visits", { ...defaults, photoIds, ...fields })
  }

  async listRecords<Type extends RecordType>(recordType: Type): Promise<Records[Type][]> {
    const records: Records[Type][] = []
    let page: ChangePage | undefined
    do {
      page = await this.sendJson<ChangePage>("GET", `/sync?cursor=${page?.cursor ?? ""}`)
      for (const { type, record } of page.changes) {
        if (type === recordType && record) records.push(record as Records[Type])
      }
    } while (page.hasMore)
    return records
  }

  private async sendRequest<Result>(route: string, init: RequestInit): Promise<Result> {
    const headers = {
      ...init.headers,
      Authorization: `Bearer ${this.token}`,
      "X-Forwarded-For": this.address,
    }
    const response = await fetch(getSandbox().url + route, { ...init, headers })
    const text = await response.text()
    if (!response.ok)
      throw new Error(`${init.method} ${route} answered ${response.status}: ${text}`)
    return JSON.parse(text || "null") as Result
  }
}

export function getClientUrl(project: { shareToken: string }): string {
  return `${getSandbox().url}/c/${project.shareToken}`
}

export async function readClientPage(project: { shareToken: string }): Promise<string> {
  return (await fetch(getClientUrl(project))).text()
}
