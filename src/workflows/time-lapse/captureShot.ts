import { MAX_FRAME_COUNT, planBracket } from '../../domain/bracket';
import { createShotName } from '../../domain/defaultNames';
import { AppError } from '../../domain/errors/AppError';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { fitBracketToInterval, getNextShotIndex } from '../../domain/timeLapseSchedule';
import type { CaptureContext } from '../capture/captureContext';
import { captureSession } from '../capture/captureSession';
import { createCapturingActivity, type CaptureActivity } from '../capture/captureState';
import { checkStorage } from '../capture/checkStorage';
import { meterScene } from '../capture/meterScene';

export interface ShotOptions {
  signal: AbortSignal;
  onActivity: (activity: CaptureActivity) => void;
}

/** Captures the time-lapse's next shot as a session. A failure leaves no session. */
export async function captureShot(
  context: CaptureContext,
  timeLapse: TimeLapse,
  { signal, onActivity }: ShotOptions,
): Promise<void> {
  const { services, sharedCamera } = context;
  const { id: timeLapseId, format, intervalSec, keepOriginals } = timeLapse;
  const lens = (await services.camera.getLenses()).find((candidate) => candidate.lens === timeLapse.lens);
  if (!lens) throw new AppError('cameraUnavailable', `lens "${timeLapse.lens}" is not present`);
  const configuration = { lens, format };
  await checkStorage(context, configuration, timeLapse.exposuresSec?.length ?? MAX_FRAME_COUNT);

  await sharedCamera.runExclusively(lens.lens, async () => {
    onActivity({ phase: 'metering' });
    const exposuresSec =
      timeLapse.exposuresSec ??
      fitBracketToInterval(planBracket(await meterScene(services, configuration, signal), lens), intervalSec);
    const shotIndex = getNextShotIndex(timeLapse);
    const fields = { name: createShotName(timeLapse.name, shotIndex), timeLapseId, shotIndex, keepOriginals };
    const onProgress = (fraction: number): void =>
      onActivity(createCapturingActivity(fraction, exposuresSec.length));
    onProgress(0);
    await captureSession(context, { ...configuration, exposuresSec, fields }, { onProgress, signal });
  });
}
