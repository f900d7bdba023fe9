import { advanceClock, installFakeClock, launchCapturePhone } from '../../../test/support/capturePhone';
import { getTimeLapse, listShots, startTimeLapse } from '../../../test/support/timeLapse';
import { deleteTimeLapse, renameTimeLapse } from './timeLapseActions';

beforeEach(() => installFakeClock('2027-03-27T23:00:00.000Z'));

describe('the actions on a time-lapse', () => {
  it('renames only the shots that have their default name', async () => {
    const phone = await launchCapturePhone();
    const id = await startTimeLapse(phone, { count: 2 });
    await advanceClock(phone, 10);
    phone.store.updateRecord('sessions', listShots(phone)[0]!.id, { name: 'Sunrise' });

    renameTimeLapse(phone.store, id, 'Atrium');

    expect(listShots(phone).map((session) => session.name)).toEqual(['Sunrise', 'Atrium, shot 2']);
  });

  it('stops a run that is deleted and keeps its sessions restorable', async () => {
    const phone = await launchCapturePhone();
    const id = await startTimeLapse(phone);
    await advanceClock(phone, 5);

    await deleteTimeLapse(phone, id);

    expect(getTimeLapse(phone).state).toBe('stopped');
    expect(phone.store.listRecords('sessions')).toMatchObject([
      { deletedAt: expect.any(String), isPurging: false },
    ]);
  });
});
