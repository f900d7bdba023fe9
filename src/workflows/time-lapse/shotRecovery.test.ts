import { addSession } from '../../../test/support/addSession';
import { advanceClock, installFakeClock, launchCapturePhone } from '../../../test/support/capturePhone';
import { createTestServices } from '../../../test/support/createTestServices';
import { seedStorage } from '../../../test/support/seedStorage';
import { getTimeLapse } from '../../../test/support/timeLapse';
import type { Session } from '../../domain/records/session';
import { createTimeLapse } from '../../domain/records/timeLapse';

const START = '2027-03-27T23:00:00.000Z';

beforeEach(() => installFakeClock(START));

describe('a launch after the app was killed during a shot', () => {
  async function relaunchWithShot(fields: Partial<Session>) {
    const services = createTestServices();
    await seedStorage(services, async (context) => {
      const timeLapse = createTimeLapse({
        id: 'a',
        name: 'Atrium',
        createdAt: START,
        count: 3,
        intervalSec: 60,
      });
      context.store.setRecord('timeLapses', timeLapse);
      await addSession(context, { timeLapseId: 'a', shotIndex: 0, ...fields });
    });
    jest.advanceTimersByTime(20_000);
    const phone = await launchCapturePhone(services);
    await advanceClock(phone, 0);
    return phone;
  }

  it('counts the shot as completed if its whole bracket was stored', async () => {
    const phone = await relaunchWithShot({ state: 'processing' });

    expect(getTimeLapse(phone)).toMatchObject({ completed: 1, missed: 0 });
  });

  it('counts the shot as missed and removes its partial bracket', async () => {
    const phone = await relaunchWithShot({ state: 'capturing', frames: [] });

    expect(getTimeLapse(phone)).toMatchObject({ completed: 0, missed: 1 });
    expect(phone.store.listRecords('sessions')).toEqual([]);
  });
});
