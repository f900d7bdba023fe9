import { describeFit, diagnoseCalibration } from './diagnostics';

function createPoints(...pairs) {
  return pairs.map(([estimatedCdm2, meterCdm2]) => ({
    estimatedCdm2,
    meterCdm2,
    isExcluded: false,
    calibrationId: 'fit',
  }));
}

describe('diagnoseCalibration', () => {
  it('leaves an excluded point out of the fit', () => {
    const [included, excluded] = createPoints([10, 20], [10, 90]);

    expect(diagnoseCalibration([included, { ...excluded, isExcluded: true }], undefined).fit.factorK).toBe(2);
  });

  it('is no longer applied after a point is removed', () => {
    const points = createPoints([10, 20], [10, 30]);
    const calibration = { id: 'fit', source: 'meter', factorK: 2.5 };

    expect([points, points.slice(1)].map((list) => diagnoseCalibration(list, calibration).isApplied)).toEqual(
      [true, false],
    );
  });
});

describe('describeFit', () => {
  const describePairs = (...pairs) => describeFit(diagnoseCalibration(createPoints(...pairs), undefined));

  it('says that one point is unchecked', () => {
    expect(describePairs([10, 20]).message).toContain('unchecked');
  });

  it('names the likely cause instead of the points that it makes look wrong', () => {
    expect(describePairs([20, 20], [60, 60], [5000, 6500]).message).toBe(
      'Check point 3, which is more than 25% off the others and likely wrong.',
    );
  });

  it('names flagged points when there are too few to find the cause', () => {
    expect(describePairs([10, 10], [10, 30]).message).toBe(
      'Check points 1 and 2, which are off by more than 25%.',
    );
  });

  it('has nothing to say about a good fit', () => {
    expect(describePairs([10, 11], [20, 22], [30, 34])).toBeNull();
  });
});
