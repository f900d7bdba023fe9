import { createSession } from '../records/session';
import { describeMissingOriginals, listExportChoices } from './exportChoices';

const LOCALE = { languageTag: 'en-US', decimalSeparator: '.', groupingSeparator: ',', uses24HourClock: true };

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
  return listExportChoices(allRecords, LOCALE).find((choice) => choice.kind === kind);
}

describe('listExportChoices', () => {
  it('disables the calibrated HDR without a calibration', () => {
    expect(getChoice('calibratedHdr', [createRecords()])).toMatchObject({ isAvailable: false });
  });

  it('says that a calibrated HDR covers only the calibrated sessions', () => {
    expect(getChoice('calibratedHdr', [createRecords(), createRecords({ calibration: {} })])).toMatchObject({
      isAvailable: true,
      description: 'Radiance file of the 1 calibrated session only',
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
