import type { Services } from '../../src/services';
import { createFakeCamera } from '../fakes/camera';
import type { CameraSettings } from '../fakes/cameraSettings';
import { createFakeDeviceServices } from '../fakes/deviceServices';
import { createFakeDocumentPicker } from '../fakes/documentPicker';
import { createNodeServices } from '../fakes/nodeServices';
import { createFakeSharing } from '../fakes/sharing';
import { createFakeWatch } from '../fakes/watch';

/** `Services`, with the controls of each fake. */
export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns every service over `dataDirectory`, for use in Node. */
export function createFakeServices(dataDirectory: string, cameraSettings: Partial<CameraSettings> = {}) {
  const nodeServices = createNodeServices(dataDirectory);
  const services = {
    ...nodeServices,
    ...createFakeDeviceServices(),
    camera: createFakeCamera(nodeServices.cameraSensor, cameraSettings),
    dataDirectory,
    dateTimePicker: { DateTimeField: () => null },
    documentPicker: createFakeDocumentPicker(nodeServices.fileSystem),
    sharing: createFakeSharing(),
    watchConnection: createFakeWatch(),
  };
  services satisfies Services;
  return services;
}
