import { ENGLISH_LOCALE } from '../../../test/support/locales';
import { createSession } from '../records/session';
import { describeMissingOriginals, listExportChoices } from './exportChoices';

function createRecords(records = {}, sessionFields = {}) {
  const session = createSession({
    id: 'a',
    name: 'A',
    createdAt: '2027-01-10T12:00:00Z',
    hdrPath: 'image.hdr',
    ...sessionFields,
  });
  return { session, calibration: null, calibrationPoints: [], mapSettings: null, regions: [], ...records };
}

function getChoice(kind, allRecords) {
  return listExportChoices(allRecords, ENGLISH_LOCALE).find((choice) => choice.kind === kind);
}

describe('listExportChoices', () => {
  it('disables the calibrated HDR without a calibration', () => {
    expect(getChoice('calibratedHdr', [createRecords()])).toMatchObject({ isAvailable: false });
  });

  it('says that a calibrated HDR covers only the calibrated sessions', () => {
    expect(getChoice('calibratedHdr', [createRecords(), createRecords({ calibration: {} })])).toMatchObject({
      isAvailable: true,
      description: 'Only for 1 calibrated session',
    });
  });

  it('disables the CSV without measurements', () => {
    expect(getChoice('csv', [createRecords()])).toMatchObject({ isAvailable: false });
  });
});

describe('describeMissingOriginals', () => {
  it('reports frames that were not kept', () => {
    const { session } = createRecords({}, { frames: [{}], keepOriginals: false });

    expect(describeMissingOriginals([session])).toMatch(/original frames were not kept/);
  });

  it('is silent about a Radiance import, which never had frames', () => {
    expect(describeMissingOriginals([createRecords().session])).toBeNull();
  });
});
