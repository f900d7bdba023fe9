import { selectLenses } from './cameraLenses';

function createLens(id, fieldOfViewDeg, changes = {}) {
  return { id, fieldOfViewDeg, isManualExposureSupported: true, isRawSupported: true, ...changes };
}

function selectIds(nativeLenses) {
  return selectLenses(nativeLenses).map(({ id, capabilities }) => `${capabilities.lens} ${id}`);
}

describe('selectLenses', () => {
  it('classifies lenses by field of view, widest first', () => {
    const nativeLenses = [createLens('a', 71), createLens('b', 25), createLens('c', 104)];
    expect(selectIds(nativeLenses)).toEqual(['ultraWide c', 'wide a', 'tele b']);
  });

  it('omits a lens without manual exposure', () => {
    expect(selectIds([createLens('a', 71, { isManualExposureSupported: false })])).toEqual([]);
  });

  it('prefers a RAW lens within a class', () => {
    const nativeLenses = [createLens('a', 71, { isRawSupported: false }), createLens('b', 71)];
    expect(selectIds(nativeLenses)).toEqual(['wide b']);
  });

  it("takes the system's first of two equal lenses", () => {
    expect(selectIds([createLens('a', 71), createLens('b', 68)])).toEqual(['wide a']);
  });
});
