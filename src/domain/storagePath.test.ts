import { splitStoragePath } from './storagePath';

describe('splitStoragePath', () => {
  it('splits a relative path into segments', () => {
    expect(splitStoragePath('sessions/a b/100%.hdr')).toEqual(['sessions', 'a b', '100%.hdr']);
  });

  it('treats the empty path as the root', () => {
    expect(splitStoragePath('')).toEqual([]);
  });

  it('accepts two dots inside a name', () => {
    expect(splitStoragePath('exports/Lobby..hdr')).toEqual(['exports', 'Lobby..hdr']);
  });

  it.each(['/a', '..', 'a/../../b', 'a\\..\\b', 'a\0'])('rejects %j', (path) => {
    expect(() => splitStoragePath(path)).toThrow(expect.objectContaining({ code: 'invalidArgument' }));
  });
});
