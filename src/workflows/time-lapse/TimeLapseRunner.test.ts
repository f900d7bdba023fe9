import {
  advanceClock,
  installFakeClock,
  launchCapturePhone,
  waitUntil,
  type CapturePhone,
} from '../../../test/support/capturePhone';
import { createTestServices } from '../../../test/support/createTestServices';
import { getTimeLapse, listShots, startTimeLapse } from '../../../test/support/timeLapse';
import type { Session } from '../../domain/records/session';
import { SESSIONS_DIRECTORY } from '../storagePaths';

const START = '2027-03-27T23:00:00.000Z';
const IN_ONE_HOUR = '2027-03-28T00:00:00.000Z';

beforeEach(() => installFakeClock(START));

const getElapsedSec = ({ createdAt }: Session) => (Date.parse(createdAt) - Date.parse(START)) / 1000;
const listIntegers = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function lockPhone(phone: CapturePhone, durationSec: number) {
  phone.services.appLifecycle.setActive(false);
  await advanceClock(phone, durationSec);
  phone.services.appLifecycle.setActive(true);
}

describe('a run', () => {
  it('takes each shot at its deadline, however long the previous one took', async () => {
    const phone = await launchCapturePhone(createTestServices({ camera: { frameDelayMs: 1000 } }));

    await startTimeLapse(phone);
    await advanceClock(phone, 25);

    expect(listShots(phone).map(getElapsedSec)).toEqual([0, 10, 20]);
    expect(getTimeLapse(phone)).toMatchObject({ state: 'done', completed: 3, missed: 0 });
  });

  it('misses the shots that are due while the phone is locked, with no burst afterwards', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone, { count: 4 });
    await advanceClock(phone, 5);

    await lockPhone(phone, 16);
    await advanceClock(phone, 10);

    expect(listShots(phone).map(getElapsedSec)).toEqual([0, 30]);
    expect(getTimeLapse(phone).missedIndexes).toEqual([1, 2]);
  });

  it('misses a shot during which the phone is locked', async () => {
    const phone = await launchCapturePhone(createTestServices({ camera: { frameDelayMs: 1000 } }));
    await startTimeLapse(phone, { count: 2 });
    await advanceClock(phone, 1);

    await lockPhone(phone, 1);
    await advanceClock(phone, 12);

    expect(listShots(phone).map((session) => session.shotIndex)).toEqual([1]);
    expect(getTimeLapse(phone)).toMatchObject({ state: 'done', completed: 1, missed: 1 });
  });

  it('misses a shot that the camera never answers, and takes the next one', async () => {
    const phone = await launchCapturePhone(createTestServices({ camera: { fault: 'neverAnswers' } }));
    await startTimeLapse(phone, { count: 2 });
    await advanceClock(phone, 6);

    phone.services.camera.updateSettings({ fault: 'none' });
    await advanceClock(phone, 5);

    expect(getTimeLapse(phone)).toMatchObject({ state: 'done', completed: 1, missedIndexes: [0] });
  });

  it('takes its shots while earlier ones still wait for processing', async () => {
    const phone = await launchCapturePhone();
    await phone.processing.dispose();

    await startTimeLapse(phone);
    await advanceClock(phone, 20);

    expect(listShots(phone).map((session) => session.state)).toEqual([
      'processing',
      'processing',
      'processing',
    ]);
  });

  it('meters each shot again', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone, { count: 2, exposuresSec: null });
    await advanceClock(phone, 5);

    phone.services.camera.updateSettings({ lightFactor: 1 / 4 });
    await advanceClock(phone, 5);

    const [first, second] = listShots(phone).map((session) => session.frames[0]!.exposureSec);
    expect(second! / first!).toBeCloseTo(4, 0);
  });

  it('drops the longest frames of a dusk bracket that no longer fits the interval', async () => {
    const phone = await launchCapturePhone(createTestServices({ camera: { lightFactor: 1 / 400 } }));

    await startTimeLapse(phone, { intervalSec: 4, exposuresSec: null });
    await advanceClock(phone, 0);

    const exposuresSec = listShots(phone)[0]!.frames.map((frame) => frame.exposureSec);
    expect(Math.max(...exposuresSec)).toBeGreaterThanOrEqual(0.5);
    expect(Math.max(...exposuresSec)).toBeLessThanOrEqual(1);
  });

  it('releases the camera during a long interval and opens it shortly before the shot', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone, { intervalSec: 60 });

    await advanceClock(phone, 30);
    const lensWhileWaiting = phone.services.camera.getOpenLens();
    await advanceClock(phone, 28);

    expect([lensWhileWaiting, phone.services.camera.getOpenLens()]).toEqual([null, 'wide']);
  });

  it('keeps the screen awake until the last shot', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone);

    await advanceClock(phone, 15);
    const wasAcquired = phone.services.keepAwake.isAcquired();
    await advanceClock(phone, 10);

    expect([wasAcquired, phone.services.keepAwake.isAcquired()]).toEqual([true, false]);
  });

  it('stops with its completed shots when the storage is full', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone);
    await advanceClock(phone, 5);
    await phone.processing.waitUntilIdle();

    phone.services.faults.isStorageFull = true;
    await advanceClock(phone, 20);

    expect(getTimeLapse(phone)).toMatchObject({
      state: 'stopped',
      completed: 1,
      error: { code: 'storageFull' },
    });
    expect(listShots(phone).map((session) => session.state)).toEqual(['ready']);
  });

  it('deletes the frames of a merged shot if originals are not kept', async () => {
    const phone = await launchCapturePhone();

    await startTimeLapse(phone, { keepOriginals: false });
    await advanceClock(phone, 0);
    await phone.processing.waitUntilIdle();

    const entries = await phone.services.fileSystem.listDirectory(`sessions/${listShots(phone)[0]!.id}`);
    expect(entries.map((entry) => entry.name)).toContain('image.hdr');
    expect(entries.map((entry) => entry.name)).not.toContain('frames');
  });

  it('discards the shot in progress on Stop', async () => {
    const phone = await launchCapturePhone(createTestServices({ camera: { frameDelayMs: 1000 } }));
    const id = await startTimeLapse(phone);
    await advanceClock(phone, 11);

    await phone.timeLapseRunner.stopTimeLapse(id);

    expect(getTimeLapse(phone)).toMatchObject({ state: 'stopped', completed: 1, missed: 0 });
    expect(phone.store.listRecords('sessions')).toHaveLength(1);
  });

  it('refuses a single capture', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone);
    await advanceClock(phone, 5);

    await expect(phone.capture.captureBracket()).rejects.toMatchObject({ code: 'cameraBusy' });
  });

  it('refuses a second time-lapse', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone);

    await expect(startTimeLapse(phone)).rejects.toMatchObject({ code: 'cameraBusy' });
  });

  it('ends 999 shots with exact counts and every session, despite locks, a relaunch and timeouts', async () => {
    let phone = await launchCapturePhone();
    const { services } = phone;
    await startTimeLapse(phone, { count: 999 });

    await advanceClock(phone, 1005);
    await lockPhone(phone, 500); // Shots 101 to 150.
    await advanceClock(phone, 1500);
    services.camera.updateSettings({ fault: 'neverAnswers', timeoutMs: 4000 });
    await advanceClock(phone, 30); // Shots 301 to 303.
    services.camera.updateSettings({ fault: 'none' });
    await advanceClock(phone, 1970);
    await phone.quit();
    jest.advanceTimersByTime(2_000_000); // Shots 501 to 700.
    phone = await launchCapturePhone(createTestServices({ dataDirectory: services.dataDirectory }));
    await advanceClock(phone, 2000);
    await lockPhone(phone, 10); // Shot 901.
    await advanceClock(phone, 1000);
    await phone.processing.waitUntilIdle();

    const missedIndexes = [...listIntegers(101, 150), 301, 302, 303, ...listIntegers(501, 700), 901];
    const completedIndexes = listIntegers(0, 998).filter((index) => !missedIndexes.includes(index));
    expect(getTimeLapse(phone)).toMatchObject({ state: 'done', completed: 745, missed: 254, missedIndexes });
    expect(
      listShots(phone).map((session) => [session.shotIndex, getElapsedSec(session), session.state]),
    ).toEqual(completedIndexes.map((index) => [index, index * 10, 'ready']));
    expect(await services.fileSystem.listDirectory(SESSIONS_DIRECTORY)).toHaveLength(745);
  }, 300_000);
});

describe('a scheduled start', () => {
  it('takes the first shot at the start time', async () => {
    const phone = await launchCapturePhone();

    await startTimeLapse(phone, { startAt: IN_ONE_HOUR });
    await advanceClock(phone, 3605);

    expect(listShots(phone).map(getElapsedSec)).toEqual([3600]);
  });

  it('takes the first shot as soon as a single capture has released the camera', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone, { startAt: '2027-03-27T23:00:10.000Z', intervalSec: 60 });
    await advanceClock(phone, 9);
    const singleCapture = Promise.withResolvers<void>();
    void phone.sharedCamera.runExclusively('wide', () => singleCapture.promise);
    await advanceClock(phone, 3);

    singleCapture.resolve();
    await advanceClock(phone, 3);

    expect(getTimeLapse(phone)).toMatchObject({ completed: 1, missed: 0 });
  });

  it('sets a reminder one minute ahead', async () => {
    const phone = await launchCapturePhone();

    const id = await startTimeLapse(phone, { startAt: IN_ONE_HOUR });

    expect(phone.services.notifications.reminders.get(id)?.date.toISOString()).toBe(
      '2027-03-27T23:59:00.000Z',
    );
  });

  it('cancels the reminder on Stop', async () => {
    const phone = await launchCapturePhone();
    const id = await startTimeLapse(phone, { startAt: IN_ONE_HOUR });

    await phone.timeLapseRunner.stopTimeLapse(id);

    expect(phone.services.notifications.reminders.size).toBe(0);
  });

  it('is scheduled although notifications are denied', async () => {
    const phone = await launchCapturePhone();
    phone.services.notifications.isAllowed = false;

    await startTimeLapse(phone, { startAt: IN_ONE_HOUR });

    expect(getTimeLapse(phone)).toMatchObject({ state: 'scheduled', isReminderSet: false });
  });

  it('ends with every shot missed if the app is not open in time', async () => {
    const phone = await launchCapturePhone();
    await startTimeLapse(phone, { startAt: IN_ONE_HOUR });

    await lockPhone(phone, 3700);
    await waitUntil(() => getTimeLapse(phone).state === 'done');

    expect(getTimeLapse(phone)).toMatchObject({ completed: 0, missed: 3 });
  });
});
