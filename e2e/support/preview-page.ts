import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import type { Position } from "@/data/geo";
import type { SqlValue } from "@/data/services/database-provider";
import type { PreviewControl } from "@dev/preview/preview-control";
import type { DatasetName, PreviewOptions, TextScale } from "@dev/preview/preview-options";

const START_TIMEOUT_MS = 180_000;

type ControlResult<Name extends keyof PreviewControl> = Awaited<ReturnType<PreviewControl[Name]>>;

/** The query parameters of docs/preview.md. */
export type StartOptions = Partial<PreviewOptions & { dataset: DatasetName; startTime: string; textScale: TextScale }>;

export interface SharedFile {
  name: string;
  bytes: Buffer;
}

export interface FileContent {
  name: string;
  content: string | Uint8Array;
}

/** The preview in one page, with the controls of its simulated phone. */
export class PreviewPage {
  constructor(
    private readonly page: Page,
    private readonly defaultOptions: StartOptions,
  ) {}

  /** Loads the app and waits for its first screen. The phone stands still until `walk` is called. */
  async open(options: StartOptions = {}): Promise<void> {
    const parameters = new URLSearchParams({ movement: "stand", ...this.defaultOptions, ...options });
    await this.page.goto(`/?${parameters.toString()}`, { timeout: START_TIMEOUT_MS });
    await this.waitForFirstScreen();
  }

  /** Kills and restarts the app. The data, the options, the clock and the position carry over. */
  async relaunch(): Promise<void> {
    await this.page.reload({ timeout: START_TIMEOUT_MS });
    await this.waitForFirstScreen();
  }

  async openTab(name: "Expeditions" | "Map" | "Records" | "Export"): Promise<void> {
    await this.page.getByRole("tab", { name, exact: true }).click();
  }

  /** A string must equal the button's whole accessible name. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole("button", { name, exact: true }).click();
  }

  /** Replaces the text of the field with this label. */
  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole("textbox", { name: label, exact: true }).fill(text);
  }

  /** Returns the file that `action` sends to the share sheet. */
  async captureSharedFile(action: () => Promise<void>): Promise<SharedFile> {
    const [download] = await Promise.all([this.page.waitForEvent("download"), action()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Answers the file picker that `action` opens with a path or with content. */
  async pickFile(file: string | FileContent, action: () => Promise<void>): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent("filechooser"), action()]);
    await fileChooser.setFiles(
      typeof file === "string"
        ? file
        : { name: file.name, mimeType: "application/octet-stream", buffer: Buffer.from(file.content) },
    );
  }

  getStatus() {
    return this.callControl("getStatus");
  }

  setOptions(changes: Partial<PreviewOptions>) {
    return this.callControl("setOptions", changes);
  }

  walk(distanceM: number, bearingDeg?: number) {
    return this.callControl("walk", distanceM, bearingDeg);
  }

  stand(durationS: number) {
    return this.callControl("stand", durationS);
  }

  moveTo(position: Position) {
    return this.callControl("moveTo", position);
  }

  replayGpx(gpxText: string) {
    return this.callControl("replayGpx", gpxText);
  }

  advanceClock(durationS: number) {
    return this.callControl("advanceClock", durationS);
  }

  listFiles(directoryPath: string) {
    return this.callControl("listFiles", directoryPath);
  }

  queryDatabase(sql: string, parameters?: SqlValue[]) {
    return this.callControl("queryDatabase", sql, parameters);
  }

  private async waitForFirstScreen(): Promise<void> {
    await this.page.getByRole("heading").first().waitFor({ timeout: START_TIMEOUT_MS });
  }

  private callControl<Name extends keyof PreviewControl>(
    methodName: Name,
    ...parameters: Parameters<PreviewControl[Name]>
  ): Promise<ControlResult<Name>> {
    return this.page.evaluate(
      (call) => {
        if (!window.previewControl) throw new Error("window.previewControl is not set: call open() first");
        // Serialising the call loses the relation between the method's name and its signature.
        const method = window.previewControl[call.methodName] as (...values: unknown[]) => ControlResult<Name>;
        return method(...call.parameters);
      },
      { methodName, parameters },
    );
  }
}
