import path from "node:path"

import type { Locator, Page } from "@playwright/test"

import { DEMO_MEDIA_DIRECTORY, findLatestCode } from "../../testing/sandbox"
import type { DemoServers } from "./servers"

const ANIMATION_DURATION_MS = 450

type Role = Parameters<Page["getByRole"]>[0]

/** Walks through one part of the product, on a demo studio of its own. */
export type Scenario = (driver: Driver) => Promise<void>

export function getDemoPhotoPath(name: string): string {
  return path.join(DEMO_MEDIA_DIRECTORY, "photos", `${name}.jpg`)
}

/** Operates the browser preview of the app, or the client page. */
export class Driver {
  constructor(
    readonly page: Page,
    readonly servers: DemoServers,
    private readonly outputDirectory: string,
  ) {}

  async openApp(): Promise<void> {
    await this.page.goto(this.servers.appUrl)
  }

  async signIn(email = "demo@example.com"): Promise<void> {
    await this.openApp()
    await this.fillField("Email", email)
    await this.pressControl("Send code")
    await this.enterLatestCode()
  }

  async enterLatestCode(): Promise<void> {
    await this.waitForText("Check your email")
    await this.fillField("Code", findLatestCode(this.servers.readOutput()))
  }

  /** Calls the API with the signed-in member's token, as another phone would. */
  async sendJson<Result>(method: string, route: string, body?: object): Promise<Result> {
    const token = await this.page.evaluate(() => localStorage.getItem("corbel-dev-token"))
    const response = await fetch(this.servers.apiUrl + route, {
      method,
      headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
      body: body && JSON.stringify(body),
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`)
    return JSON.parse(text || "null") as Result
  }

  findControl(name: string | RegExp, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true }).last()
  }

  async pressControl(name: string | RegExp, role: Role = "button"): Promise<void> {
    await this.findControl(name, role).click()
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.findControl(label, "textbox").fill(text)
  }

  async chooseFiles(buttonName: string | RegExp, filePaths: string[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressControl(buttonName),
    ])
    await chooser.setFiles(filePaths)
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor()
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline)
  }

  /** Captures the app at 320 and 390 points, in light and dark. */
  async captureScreen(name: string): Promise<void> {
    await this.captureVariants(
      name,
      [
        [320, 568],
        [390, 844],
      ],
      false,
    )
  }

  /** Captures a whole web page from 320 to 1440 pixels, in light and dark. */
  async capturePage(name: string): Promise<void> {
    await this.captureVariants(
      name,
      [
        [1440, 900],
        [768, 1024],
        [320, 568],
        [390, 844],
      ],
      true,
    )
  }

  async capturePrint(name: string): Promise<void> {
    await this.page.pdf({ path: path.join(this.outputDirectory, `${name}.pdf`), format: "A4" })
  }

  private async captureVariants(
    name: string,
    sizes: [number, number][],
    isWholePage: boolean,
  ): Promise<void> {
    const { page } = this
    for (const [width, height] of sizes) {
      await page.setViewportSize({ width, height })
      if (isWholePage) {
        // A viewport as tall as the page also loads its lazy images.
        const pageHeight = await page.evaluate(() => document.documentElement.scrollHeight)
        await page.setViewportSize({ width, height: pageHeight })
      }
      await page.waitForTimeout(ANIMATION_DURATION_MS)
      await page.waitForFunction(() =>
        [...document.images].every(
          (image) =>
            image.complete ||
            !image.checkVisibility() ||
            image.getBoundingClientRect().top > innerHeight,
        ),
      )
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme })
        await page.evaluate(
          () =>
            new Promise((resolve) =>
              requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 300 })),
            ),
        )
        await page.screenshot({
          path: path.join(this.outputDirectory, `${name}.${width}.${colorScheme}.png`),
        })
      }
    }
  }
}
