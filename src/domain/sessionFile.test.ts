import { createSession } from './records/session';
import { parseSessionFile, serializeSessionFile } from './sessionFile';

function createRecords(fields = {}) {
  const session = createSession({
    id: 'desk',
    name: 'Desk "4"\n☀',
    createdAt: '2027-01-10T12:00:00+01:00',
    ...fields,
  });
  return { session, calibration: null, calibrationPoints: [], mapSettings: null, regions: [] };
}

describe('parseSessionFile', () => {
  it('returns the records that were serialized', () => {
    expect(parseSessionFile(serializeSessionFile(createRecords()))).toEqual(createRecords());
  });

  it('ignores the byte order mark that Windows editors write', () => {
    expect(parseSessionFile(`\ufeff${serializeSessionFile(createRecords())}`)).toEqual(createRecords());
  });

  it('rejects a newer formatVersion before it looks at the records', () => {
    expect(() => parseSessionFile('{"formatVersion": 2}')).toThrow(
      expect.objectContaining({ code: 'formatVersionTooNew' }),
    );
  });

  it.each(['', '[]', '{"formatVersion": 1}'])('rejects the contents "%s"', (text) => {
    expect(() => parseSessionFile(text)).toThrow(expect.objectContaining({ code: 'sessionFileInvalid' }));
  });

  it.each(['../other/image.hdr', '/image.hdr', 'frames/../../image.hdr'])(
    'rejects the path %s',
    (hdrPath) => {
      const text = serializeSessionFile(createRecords({ hdrPath }));

      expect(() => parseSessionFile(text)).toThrow(expect.objectContaining({ code: 'sessionFileInvalid' }));
    },
  );
});
