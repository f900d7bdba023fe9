import { MAX_FILE_BYTES, MAX_JSON_FILE_BYTES, validateArchiveEntries } from './archiveEntries';

const SESSION_ENTRY = { path: 'session.json', sizeBytes: 10 };

function expectRejection(entries, code) {
  expect(() => validateArchiveEntries(entries)).toThrow(expect.objectContaining({ code }));
}

describe('validateArchiveEntries', () => {
  it('returns the extracted size', () => {
    expect(validateArchiveEntries([SESSION_ENTRY, { path: 'a..b/image.hdr', sizeBytes: 5 }])).toBe(15);
  });

  it.each(['../a', 'a/../../b', 'a\\..\\..\\b', '/a', '\\a', 'C:\\a'])('rejects the entry %s', (path) => {
    expectRejection([SESSION_ENTRY, { path, sizeBytes: 1 }], 'archiveUnsafeEntry');
  });

  it('does not count Finder metadata as a session', () => {
    expectRejection([{ path: '__MACOSX/a/session.json', sizeBytes: 1 }], 'archiveNotSession');
  });

  it('rejects an oversized frame', () => {
    expectRejection([SESSION_ENTRY, { path: 'a.dng', sizeBytes: MAX_FILE_BYTES + 1 }], 'archiveTooLarge');
  });

  it('rejects an oversized session.json', () => {
    expectRejection([{ path: 'session.json', sizeBytes: MAX_JSON_FILE_BYTES + 1 }], 'archiveTooLarge');
  });

  it('rejects more data than its sessions can hold', () => {
    const entries = Array.from({ length: 20 }, (_, index) => ({
      path: `${index}`,
      sizeBytes: MAX_FILE_BYTES,
    }));

    expectRejection([SESSION_ENTRY, ...entries], 'archiveTooLarge');
  });
});
