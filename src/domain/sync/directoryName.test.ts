import * as fc from 'fast-check';

import { getDirectoryName } from './directoryName';

const session = { id: '0000000000k3f9a2', name: 'Studio', createdAt: '2027-01-10T14:05:30.000+09:00' };

describe('getDirectoryName', () => {
  it('joins the local time of capture, the name and the end of the id', () => {
    expect(getDirectoryName(session)).toBe('2027-01-10 14.05 Studio (k3f9a2)');
  });

  it('keeps letters of any script', () => {
    expect(getDirectoryName({ ...session, name: 'Büro 会議室' })).toBe(
      '2027-01-10 14.05 Büro 会議室 (k3f9a2)',
    );
  });

  it('replaces path syntax with one space', () => {
    expect(getDirectoryName({ ...session, name: 'East: 1/2' })).toBe('2027-01-10 14.05 East 1 2 (k3f9a2)');
  });

  it('returns one path segment of at most 255 bytes for any name', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (name) => {
        const directoryName = getDirectoryName({ ...session, name });
        expect(directoryName).not.toMatch(/[/\\:\0\n]/);
        expect(Buffer.byteLength(directoryName)).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});
