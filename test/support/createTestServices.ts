import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { CameraSettings } from '../fakes/cameraSettings';
import { createFakeServices, type FakeServices } from './createFakeServices';

export type TestServices = FakeServices;

const createdServices: TestServices[] = [];

afterAll(() => {
  for (const services of createdServices) {
    services.closeDatabase();
    rmSync(services.dataDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
});

interface TestServicesOptions {
  /** The `dataDirectory` of earlier services, to simulate a relaunch. The default is a new, empty one. */
  dataDirectory?: string;
  camera?: Partial<CameraSettings>;
}

/** Returns every service, with the real engine, for a Jest test. Its files are deleted after the test file. */
export function createTestServices(options: TestServicesOptions = {}): TestServices {
  const dataDirectory = options.dataDirectory ?? mkdtempSync(join(tmpdir(), 'hdr-luminance-'));
  const services = createFakeServices(dataDirectory, { frameSize: 'tiny', ...options.camera });
  createdServices.push(services);
  return services;
}
