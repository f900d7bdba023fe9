import { createStorageRoot } from './storageRoot';

const root = createStorageRoot('file:///data/My%20App/Documents/');

describe('createStorageRoot', () => {
  it('percent-encodes each segment of a URI', () => {
    expect(root.resolveUri('exports/Büro #2 100%.hdr')).toBe(
      'file:///data/My%20App/Documents/exports/B%C3%BCro%20%232%20100%25.hdr',
    );
  });

  it('decodes the root and leaves the name as it is in a path', () => {
    expect(root.resolvePath('exports/a%20b.hdr')).toBe('/data/My App/Documents/exports/a%20b.hdr');
  });
});
