import { createTestServices } from '../../../test/support/createTestServices';
import type { DisplayState } from '../../domain/watch/messages';
import { startRuntime, type Runtime } from '../runtime';

let runtime: Runtime;

afterEach(async () => {
  jest.restoreAllMocks();
  await runtime.dispose();
});

async function startPhone(camera = {}) {
  const services = createTestServices({ camera });
  runtime = await startRuntime(services);
  runtime.capture.editBracket([1 / 1000, 1 / 250, 1 / 60]);
  const watch = services.watchConnection;

  function waitForState(isExpected: (state: DisplayState) => boolean) {
    return new Promise<DisplayState>((resolve) => {
      const checkState = () => isExpected(watch.getDisplayState()) && resolve(watch.getDisplayState());
      watch.addDisplayListener(checkState);
      checkState();
    });
  }

  return {
    services,
    watch,
    waitForState,
    waitUntilIdle: () => waitForState(({ action }) => action === 'trigger'),
  };
}

function startTimeLapse(fields = {}) {
  return runtime.timeLapseRunner.startTimeLapse({
    count: 5,
    intervalSec: 600,
    startAt: null,
    lens: 'wide',
    format: 'raw',
    exposuresSec: [1 / 1000, 1 / 250],
    keepOriginals: true,
    ...fields,
  });
}

describe('a trigger', () => {
  it('captures a session without the Capture screen', async () => {
    const { watch, waitUntilIdle } = await startPhone();
    watch.sendRequest('trigger');
    expect(await waitUntilIdle()).toMatchObject({ status: 'finished', detail: '3 frames saved' });
    expect(runtime.store.listRecords('sessions')).toHaveLength(1);
  });

  it('reports each frame', async () => {
    const { watch, waitUntilIdle } = await startPhone();
    watch.sendRequest('trigger');
    await waitUntilIdle();
    const counts = watch.receivedStates.flatMap(({ progress }) =>
      progress ? `${progress.completedCount}/${progress.totalCount}` : [],
    );
    expect([...new Set(counts)]).toEqual(['0/3', '1/3', '2/3', '3/3']);
  });

  it('plays one haptic at the start and one at the end', async () => {
    const { watch, waitUntilIdle } = await startPhone();
    watch.sendRequest('trigger');
    await waitUntilIdle();
    watch.sendRequest('refresh');
    expect(watch.receivedStates.flatMap(({ haptic }) => haptic ?? [])).toEqual(['start', 'success']);
  });

  it('is ignored if it is stale', async () => {
    const { watch } = await startPhone();
    watch.sendRequest('trigger', { sentAtMs: Date.now() - 60_000 });
    expect(runtime.capture.state.getState().activity.phase).toBe('idle');
  });

  it('is ignored if it is a duplicate', async () => {
    const { watch, waitUntilIdle } = await startPhone();
    watch.sendRequest('trigger', { id: 'same' });
    await waitUntilIdle();
    watch.sendRequest('trigger', { id: 'same' });
    expect(runtime.capture.state.getState().activity.phase).toBe('idle');
  });

  it('is ignored while the phone is locked', async () => {
    const { services, watch } = await startPhone();
    services.appLifecycle.setActive(false);
    watch.sendRequest('trigger');
    expect(runtime.capture.state.getState().activity.phase).toBe('idle');
  });

  it('is rejected without camera permission', async () => {
    const { watch, waitUntilIdle } = await startPhone({ permission: 'denied' });
    watch.sendRequest('trigger');
    expect(await waitUntilIdle()).toMatchObject({ title: 'No camera access', haptic: 'failure' });
  });

  it('is rejected while the storage is full', async () => {
    const { services, watch, waitUntilIdle } = await startPhone();
    services.faults.isStorageFull = true;
    watch.sendRequest('trigger');
    expect((await waitUntilIdle()).title).toBe('Storage full');
  });

  it('is rejected during another capture, which keeps its Stop button', async () => {
    const { watch, waitForState } = await startPhone({ frameDelayMs: 1000 });
    watch.sendRequest('trigger');
    watch.sendRequest('trigger');
    expect(await waitForState(({ haptic }) => haptic === 'failure')).toMatchObject({
      detail: 'Camera busy. Trigger ignored.',
      action: 'stop',
    });
  });
});

describe('Stop', () => {
  it('discards the capture in progress', async () => {
    const { watch, waitForState, waitUntilIdle } = await startPhone({ frameDelayMs: 200 });
    watch.sendRequest('trigger');
    await waitForState(({ progress }) => progress?.completedCount === 1);
    watch.sendRequest('stop');
    expect((await waitUntilIdle()).title).toBe('Stopped');
    expect(runtime.store.listRecords('sessions')).toEqual([]);
  });

  it('ends a running time-lapse', async () => {
    const { watch, waitForState, waitUntilIdle } = await startPhone();
    const id = await startTimeLapse();
    await waitForState(({ progress }) => progress?.completedCount === 1);
    watch.sendRequest('stop');
    await waitUntilIdle();
    expect(runtime.store.getRecord('timeLapses', id)).toMatchObject({ state: 'stopped', completed: 1 });
  });
});

describe('the watch', () => {
  it('asks to open the app when the phone locks', async () => {
    const { services, watch } = await startPhone();
    services.appLifecycle.setActive(false);
    expect(watch.getDisplayState()).toMatchObject({ title: 'Open the app on your phone', action: null });
  });

  it('shows a capture that was started on the phone', async () => {
    const { watch } = await startPhone();
    await runtime.capture.captureBracket();
    expect(watch.getDisplayState().status).toBe('finished');
  });

  it('does not report metering alone as a capture', async () => {
    const { watch } = await startPhone();
    await runtime.capture.proposeBracket();
    expect(watch.getDisplayState().title).toBe('Ready');
  });

  it('shows the end of a time-lapse', async () => {
    const { waitUntilIdle } = await startPhone();
    await startTimeLapse({ count: 2, intervalSec: 1 });
    expect((await waitUntilIdle()).title).toBe('Time-lapse done');
  });

  it('returns to Ready 30 seconds after a capture', async () => {
    const { watch } = await startPhone();
    await runtime.capture.captureBracket();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    watch.sendRequest('refresh');
    expect(watch.getDisplayState().title).toBe('Ready');
  });
});
