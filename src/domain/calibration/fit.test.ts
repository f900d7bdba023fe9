import { findSuspectReadings, fitCalibration, isPointFlagged } from './fit';

const createReadings = (...pairs) =>
  pairs.map(([estimatedCdm2, meterCdm2]) => ({ estimatedCdm2, meterCdm2 }));

describe('fitCalibration', () => {
  const readings = createReadings([1, 2], [2, 4], [3, 5]);

  it('returns null without a reading', () => {
    expect(fitCalibration([])).toBeNull();
  });

  it('leaves the fit of one point unchecked', () => {
    expect(fitCalibration(createReadings([100, 125]))).toEqual({ factorK: 1.25, r2: null, maePct: null });
  });

  it('computes k as Σ(m·e) / Σ(e²)', () => {
    expect(fitCalibration(readings).factorK).toBeCloseTo(25 / 14);
  });

  it('computes R² from the residuals of the line through the origin', () => {
    expect(fitCalibration(readings).r2).toBeCloseTo(1 - 5 / 14 / (14 / 3));
  });

  it('computes the mean absolute percentage error', () => {
    expect(fitCalibration(readings).maePct).toBeCloseTo((100 * (3 / 28 + 3 / 28 + 1 / 14)) / 3);
  });

  it('has no R² with two points', () => {
    expect(fitCalibration(readings.slice(1)).r2).toBeNull();
  });

  it('has no R² when all meter readings are equal', () => {
    expect(fitCalibration(createReadings([1, 0.1], [2, 0.1], [3, 0.1])).r2).toBeNull();
  });
});

describe('isPointFlagged', () => {
  it('flags a point whose error exceeds 25 percent', () => {
    const readings = createReadings([74, 100], [75, 100], [125, 100], [126, 100]);

    expect(readings.map((reading) => isPointFlagged(reading, 1))).toEqual([true, false, false, true]);
  });
});

describe('findSuspectReadings', () => {
  it('names a wrong bright reading that the fit itself passes', () => {
    const readings = createReadings([20, 20], [60, 60], [120, 120], [200, 200], [5000, 6500]);

    expect(findSuspectReadings(readings)).toEqual([readings[4]]);
  });

  it('names none of two readings', () => {
    expect(findSuspectReadings(createReadings([10, 10], [10, 90]))).toEqual([]);
  });

  it('names none when the readings split into two equal groups', () => {
    expect(findSuspectReadings(createReadings([10, 10], [20, 20], [10, 90], [20, 180]))).toEqual([]);
  });
});
