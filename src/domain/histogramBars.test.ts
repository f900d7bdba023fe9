import { getHistogramBars, getRangeAxis } from './histogramBars';

const histogram = { minCdm2: 1, maxCdm2: 100, counts: [40, 10] };
const logScale = { ramp: 'inferno', scale: 'log', min: 1, max: 100 } as const;

describe('getHistogramBars', () => {
  it('splits a bin evenly between the log bars that it covers', () => {
    const counts = getHistogramBars(histogram, logScale, 4).map(({ count }) => count);

    expect(counts).toEqual([20, 20, 5, 5].map((count) => expect.closeTo(count)));
  });

  it('collects the dark bins in the first bar of a linear axis', () => {
    const bars = getHistogramBars(histogram, { ...logScale, scale: 'linear', min: 0 }, 10);

    expect(bars[0]).toEqual({ centerCdm2: 5, count: expect.closeTo(40) });
  });

  it('puts a uniform image in one bar', () => {
    const bars = getHistogramBars({ minCdm2: 20, maxCdm2: 20, counts: [7, 0] }, logScale, 2);

    expect(bars.map(({ count }) => count)).toEqual([0, 7]);
  });
});

describe('getRangeAxis', () => {
  it('extends past a range that is wider than the data', () => {
    const axis = getRangeAxis(histogram, { ...logScale, min: 0.01, max: 5000 });

    expect(axis.min).toBeLessThan(0.01);
    expect(axis.max).toBeGreaterThan(5000);
  });

  it('leaves out decades that hold only a few dark pixels', () => {
    const noisyHistogram = { minCdm2: 0.001, maxCdm2: 10, counts: [1, 0, 0, 9999] };

    expect(getRangeAxis(noisyHistogram, { ...logScale, min: 2, max: 5 }).min).toBeCloseTo(1);
  });
});
