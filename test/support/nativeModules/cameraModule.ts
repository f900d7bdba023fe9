import { EventEmitter } from 'node:events';
import { writeFileSync } from 'node:fs';

import type { BracketCameraModule } from '../../../src/platform/cameraModule';
import { runRenderJob } from '../../fakes/cameraRendering';
import { DEFAULT_CAMERA_SETTINGS, listLenses } from '../../fakes/cameraSettings';

const SETTINGS = { ...DEFAULT_CAMERA_SETTINGS, frameSize: 'tiny' } as const;
const LENSES = listLenses(SETTINGS);

/** `modules/bracket-camera`, photographing the simulated office. */
export function createCameraModule(): BracketCameraModule {
  const events = new EventEmitter();
  let openLensId: string | null = null;

  return {
    getPermission: async () => ({ status: 'granted' }),
    requestPermission: async () => ({ status: 'granted' }),
    listLenses: async () =>
      LENSES.map(({ lens, ...limits }) => ({ id: lens, isManualExposureSupported: true, ...limits })),
    async open(lensId) {
      openLensId = lensId;
    },
    async close() {
      openLensId = null;
    },
    isSettled: async () => true,
    async captureBracket(isRaw, exposuresSec, outputPaths) {
      const capabilities = LENSES.find(({ lens }) => lens === openLensId);
      if (!capabilities) throw Object.assign(new Error('No lens is open'), { code: 'cameraUnavailable' });
      outputPaths.forEach((outputPath, index) => {
        const frame = {
          ...SETTINGS,
          capabilities,
          format: isRaw ? 'raw' : 'processed',
          exposureSec: exposuresSec[index]!,
          seed: index,
          dateTimeOriginal: '2027:01:10 12:00:00',
          outputPath,
        } as const;
        writeFileSync(outputPath, runRenderJob({ frame }));
        events.emit('onFrameWritten', { outputPath });
      });
    },
    cancelCapture: async () => {},
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  };
}
