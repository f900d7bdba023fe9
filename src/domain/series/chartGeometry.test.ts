import { createSeries } from '../../../test/support/series';
import { createChartScales, createGapPath, createTracePaths } from './chartGeometry';
import { listShots } from './shots';

const SIZE = { width: 300, height: 100 };

function createChart(values, { isClipped = false, missedIndexes = [] } = {}) {
  const shots = listShots(createSeries(values.length, { missedIndexes }), [], []);
  const samples = values.map((cdm2, index) =>
    cdm2 === null ? null : { timeMs: shots[index].timeMs, cdm2, isClipped },
  );
  const trace = { id: 'window', name: 'Window', samples };
  const scales = createChartScales(shots, [trace], 'log', SIZE, 0);
  return { shots, scales, paths: createTracePaths(trace, scales) };
}

function countSubpaths(path) {
  return path.split('M').length - 1;
}

it('breaks the line at a gap', () => {
  expect(countSubpaths(createChart([10, 20, null, 40, 50]).paths.line)).toBe(2);
});

it('draws a dot only for the isolated sample of a dense series', () => {
  const values = [10, null, ...Array(997).fill(20)];

  expect(countSubpaths(createChart(values).paths.dots)).toBe(1);
});

it('spaces the marks of 999 clipped samples so that they do not overlap', () => {
  const { paths } = createChart(Array(999).fill(20), { isClipped: true });

  expect(countSubpaths(paths.clippedMarks)).toBe(34);
});

it('draws one band behind consecutive missed shots', () => {
  const { shots, scales } = createChart([10, null, null, 10], { missedIndexes: [1, 2] });

  const [left, right] = createGapPath(shots, scales, 100)
    .match(/(?<=[MH])[\d.]+/g)
    .map(Number);

  expect([left, right]).toEqual([expect.closeTo(50), expect.closeTo(250)]);
});

it.each([[[0, 10]], [[0, 0]], [[5]], [[null, null]]])(
  'has finite coordinates for the values %j',
  (values) => {
    const { shots, scales } = createChart(values);

    expect(Number.isFinite(scales.getX(shots[0].timeMs) + scales.getY(values[0] ?? 1))).toBe(true);
  },
);
