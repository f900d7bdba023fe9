import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { ControlChanges } from '../../../dev/controls';
import { getDataDirectory } from '../../../dev/server/dataDirectory';
import type { WorkflowContext } from '../../../src/workflows/context';
import type { SelectedFile } from '../../fakes/documentPicker';
import { addSession, type SessionOptions } from '../../support/addSession';
import { createFakeServices, type FakeServices } from '../../support/createFakeServices';
import { seedStorage } from '../../support/seedStorage';

/** Operates the simulated phone of one test. */
export class AppDriver {
  /**
   * Node services over the same files and database as the app: for seeding data before `open`, and for reading what
   * the app wrote. Their faults and other in-memory state are separate from the app's.
   */
  readonly storage: FakeServices;

  constructor(
    readonly page: Page,
    readonly storageId: string,
  ) {
    this.storage = createFakeServices(getDataDirectory(storageId));
  }

  /** Changes the stored records while the app is not running. */
  async seed<Result>(change: (context: WorkflowContext) => Result | Promise<Result>) {
    return seedStorage(this.storage, change);
  }

  /** Stores a session, ready by default, while the app is not running. */
  async addSession(options?: SessionOptions) {
    return this.seed((context) => addSession(context, options));
  }

  getUrl(controls: ControlChanges = {}) {
    return `/?${new URLSearchParams({ storage: this.storageId, controls: JSON.stringify(controls) })}`;
  }

  /** Launches the app. `controls` apply before it starts. */
  async open(controls: ControlChanges = {}) {
    await this.page.goto(this.getUrl(controls));
    await this.page.waitForFunction(() => window.preview !== undefined);
  }

  /** Quits the app, which aborts its running tasks. */
  async quit() {
    await this.page.goto('about:blank');
  }

  /** Quits and launches the app, keeping its data and the controls. */
  async relaunch(controls: ControlChanges = {}) {
    await this.quit();
    await this.open(controls);
  }

  async setControls(changes: ControlChanges) {
    await this.page.evaluate((values) => window.preview.setControls(values), changes);
  }

  /** Runs `openPicker`, then chooses `files` in the document picker. */
  async pickFiles(openPicker: () => Promise<unknown>, files: SelectedFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  /** Runs `share`, and returns the next file that the app passes to the share sheet. */
  async receiveSharedFile(share: () => Promise<unknown>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), share()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async readFile(storagePath: string) {
    return readFile(this.storage.resolvePath(storagePath));
  }
}
