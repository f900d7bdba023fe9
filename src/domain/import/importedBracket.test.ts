import { checkImportedBracket } from './importedBracket';

function createFrame(exposureSec, fields = {}) {
  return {
    fileName: `${exposureSec}.dng`,
    format: 'raw' as const,
    width: 64,
    height: 48,
    exposureSec,
    iso: 100,
    aperture: 2,
    capturedAt: '2027-01-10T12:00:00',
    cameraModel: null,
    ...fields,
  };
}

function expectRejection(frames, error) {
  expect(() => checkImportedBracket(frames)).toThrow(expect.objectContaining(error));
}

describe('checkImportedBracket', () => {
  it.each([[[1]], [[1, 4, 16]], [[1, 1, 4]]])('accepts the exposures %j', (exposuresSec) => {
    expect(() => checkImportedBracket(exposuresSec.map((value) => createFrame(value)))).not.toThrow();
  });

  it('accepts a bracket that varies only the ISO', () => {
    expect(() => checkImportedBracket([createFrame(1), createFrame(1, { iso: 400 })])).not.toThrow();
  });

  it.each([[[1, 1, 1]], [[1, 4, 1, 4]]])('rejects the repeated exposures %j', (exposuresSec) => {
    expectRejection(
      exposuresSec.map((value) => createFrame(value)),
      { code: 'framesNotBracket' },
    );
  });

  it('rejects frames that were taken an hour apart', () => {
    expectRejection([createFrame(1), createFrame(4, { capturedAt: '2027-01-10T13:00:00' })], {
      code: 'framesNotBracket',
    });
  });

  it('names the frame whose size differs from most, even if it is the first', () => {
    expectRejection([createFrame(1, { width: 32 }), createFrame(4), createFrame(16)], {
      code: 'mixedSizes',
      details: { fileName: '1.dng' },
    });
  });
});
