import path from "node:path"

import type { Browser, BrowserContextOptions, FileChooser, Locator, Page } from "@playwright/test"

import { findLatestCode, getSandbox, readMail } from "../../testing/sandbox"
import { DEMO_EMAIL } from "./demo-studio"

const ACTION_TIMEOUT_MS = 20_000
const ANIMATION_DURATION_MS = 400

interface Variant {
  width: number
  height: number
  colorScheme: "light" | "dark"
}

/** A scenario continues in the last variant. */
const PHONE_VARIANTS: Variant[] = [
  { width: 320, height: 568, colorScheme: "light" },
  { width: 320, height: 568, colorScheme: "dark" },
  { width: 390, height: 844, colorScheme: "dark" },
  { width: 390, height: 844, colorScheme: "light" },
]
const PAGE_VARIANTS: Variant[] = [
  { width: 1440, height: 900, colorScheme: "dark" },
  { width: 1440, height: 900, colorScheme: "light" },
  { width: 768, height: 1024, colorScheme: "light" },
  { width: 768, height: 1024, colorScheme: "dark" },
  ...PHONE_VARIANTS,
]

type Role = Parameters<Page["getByRole"]>[0]

/** Walks through one part of the product, on a demo studio of its own. */
export type Scenario = (driver: Driver) => Promise<void>

export async function openDriver(
  browser: Browser,
  previewUrl: string,
  outputDirectory: string,
  options: BrowserContextOptions = {},
): Promise<Driver> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    permissions: ["camera", "clipboard-write"],
    ...options,
  })
  const scenarioName = path.basename(outputDirectory)
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)
  page.on("pageerror", (error) => console.error(`${scenarioName}:`, error))
  page.on("console", (message) => {
    // Scenarios fail requests on purpose.
    if (
      message.type() === "error" &&
      !/^Failed to load resource|net::ERR_INTERNET_DISCONNECTED/.test(message.text())
    )
      console.error(`${scenarioName}: ${message.text()}`)
  })
  return new Driver(page, outputDirectory, browser, previewUrl)
}

/** Operates the browser preview of the app, or the client page. */
export class Driver {
  constructor(
    readonly page: Page,
    readonly outputDirectory: string,
    private readonly browser: Browser,
    private readonly previewUrl: string,
  ) {}

  /** Returns a driver with storage and a connection of its own. */
  openDevice(options?: BrowserContextOptions): Promise<Driver> {
    return openDriver(this.browser, this.previewUrl, this.outputDirectory, options)
  }

  async openApp(): Promise<void> {
    await this.page.goto(`${this.previewUrl}/?api=${getSandbox().url}`)
  }

  async signIn(email = DEMO_EMAIL): Promise<void> {
    await this.openApp()
    await this.fillField("Email", email)
    await this.pressControl("Send code")
    await this.enterLatestCode(email)
  }

  async enterLatestCode(email: string): Promise<void> {
    await this.waitForText("Check your email")
    await this.fillField("Code", findLatestCode(await readMail(email)))
  }

  findControl(name: string | RegExp, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true }).last()
  }

  async pressControl(name: string | RegExp, role: Role = "button"): Promise<void> {
    await this.findControl(name, role).click()
  }

  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.pressControl(name)
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.findControl(label, "textbox").fill(text)
  }

  async chooseFiles(
    buttonName: string | RegExp,
    files: Parameters<FileChooser["setFiles"]>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressControl(buttonName),
    ])
    await chooser.setFiles(files)
  }

  async waitForText(text: string | RegExp, timeout?: number): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor({ timeout })
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline)
  }

  /** Waits for animations, and for the images in the viewport. */
  async waitForPaint(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS)
    await this.page.waitForFunction(() =>
      [...document.images].every(
        (image) =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight,
      ),
    )
    await this.page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 300 })),
    )
  }

  /** Captures the app at 320 and 390 points, in light and dark. */
  async captureScreen(name: string): Promise<void> {
    for (const variant of PHONE_VARIANTS) await this.captureVariant(name, variant)
  }

  /** Captures a whole web page from 320 to 1440 pixels, and reports horizontal overflow. */
  async capturePage(name: string): Promise<void> {
    for (const variant of PAGE_VARIANTS) {
      await this.page.setViewportSize(variant)
      const { width, height } = await this.page
        .locator("html")
        .evaluate((root) => ({ width: root.scrollWidth, height: root.scrollHeight }))
      if (width > variant.width)
        console.error(`${name}: scrollWidth=${width} exceeds width=${variant.width}`)
      // A viewport as tall as the page also loads its lazy images.
      await this.captureVariant(name, { ...variant, height })
      await this.page.setViewportSize(variant)
    }
  }

  async capturePrint(name: string): Promise<void> {
    await this.page.pdf({ path: path.join(this.outputDirectory, `${name}.pdf`), format: "A4" })
  }

  private async captureVariant(name: string, { colorScheme, ...size }: Variant): Promise<void> {
    await this.page.setViewportSize(size)
    await this.page.emulateMedia({ colorScheme })
    await this.waitForPaint()
    await this.page.screenshot({
      path: path.join(this.outputDirectory, `${name}.${size.width}.${colorScheme}.png`),
    })
  }
}
