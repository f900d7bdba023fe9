import { scaleLinear, scaleLog } from 'd3-scale';
import { line } from 'd3-shape';

import type { ScaleType } from '../colorScale';
import type { Size } from '../geometry';
import { createPaddedAxis, type LuminanceAxis } from '../luminanceAxis';
import { MIN_PLOTTED_CDM2 } from '../luminanceCode';
import { isShotLost, type Shot } from './shots';
import type { Trace, TraceSample } from './traces';

const AXIS_PADDING_FRACTION = 0.17;
const EMPTY_RANGE = { min: 1, max: 1000 };
/** In points. Each sample gets a dot if the shots are at least this far apart. */
const MIN_DOT_SPACING = 14;
const MIN_CLIPPED_MARK_SPACING = 9;
const MIN_GAP_WIDTH = 2;

/** Coordinates are in points from the plot's top left corner. */
export interface ChartScales {
  axis: LuminanceAxis;
  startMs: number;
  endMs: number;
  getX: (timeMs: number) => number;
  getTimeMs: (x: number) => number;
  getY: (cdm2: number) => number;
}

/** SVG path data. A constant number of paths keeps the chart cheap for any number of shots. */
export interface TracePaths {
  line: string;
  /** Segments of almost no length, which a round line cap draws as dots. */
  dots: string;
  /** An upward triangle on clipped samples. */
  clippedMarks: string;
}

/** `shots` must not be empty. `insetX` is the margin left of the first shot and right of the last. */
export function createChartScales(
  shots: Shot[],
  traces: Trace[],
  scale: ScaleType,
  { width, height }: Size,
  insetX: number,
): ChartScales {
  const range = { min: Infinity, max: MIN_PLOTTED_CDM2 };
  for (const sample of traces.flatMap(({ samples }) => samples)) {
    if (!sample) continue;
    range.min = Math.min(range.min, Math.max(sample.cdm2, MIN_PLOTTED_CDM2));
    range.max = Math.max(range.max, sample.cdm2);
  }
  const axis = createPaddedAxis(scale, range.min === Infinity ? EMPTY_RANGE : range, AXIS_PADDING_FRACTION);
  const startMs = shots[0]!.timeMs;
  const endMs = shots.at(-1)!.timeMs;
  const xScale = scaleLinear([startMs, endMs], [insetX, width - insetX]);
  const yScale = (scale === 'log' ? scaleLog : scaleLinear)([axis.min, axis.max], [height, 0]);
  return {
    axis,
    startMs,
    endMs,
    getX: (timeMs) => xScale(timeMs),
    getTimeMs: (x) => xScale.invert(x),
    getY: (cdm2) => yScale(Math.max(cdm2, MIN_PLOTTED_CDM2)),
  };
}

function getShotSpacing({ getX, startMs, endMs }: ChartScales, shotCount: number): number {
  return (getX(endMs) - getX(startMs)) / Math.max(shotCount - 1, 1);
}

export function createTracePaths({ samples }: Trace, scales: ChartScales): TracePaths {
  const getX = (sample: TraceSample | null): number => scales.getX(sample!.timeMs);
  const getY = (sample: TraceSample | null): number => scales.getY(sample!.cdm2);
  const moveTo = (sample: TraceSample): string => `M${getX(sample).toFixed(1)},${getY(sample).toFixed(1)}`;
  const isSparse = getShotSpacing(scales, samples.length) >= MIN_DOT_SPACING;

  let dots = '';
  let clippedMarks = '';
  let lastMarkX = -Infinity;
  samples.forEach((sample, index) => {
    if (!sample) return;
    const isIsolated = !samples[index - 1] && !samples[index + 1];
    if (isSparse || isIsolated) dots += `${moveTo(sample)}h0.01`;
    if (sample.isClipped && getX(sample) - lastMarkX >= MIN_CLIPPED_MARK_SPACING) {
      clippedMarks += `${moveTo(sample)}m0,-10l3.5,6h-7z`;
      lastMarkX = getX(sample);
    }
  });
  const createLine = line(getX, getY).defined((sample) => sample !== null);
  return { line: createLine.digits(1)(samples) ?? '', dots, clippedMarks };
}

/** Returns the path of a band behind each run of missed or failed shots. */
export function createGapPath(shots: Shot[], scales: ChartScales, height: number): string {
  const margin = Math.max(getShotSpacing(scales, shots.length), MIN_GAP_WIDTH) / 2;
  let path = '';
  shots.forEach(({ timeMs }, index) => {
    if (!isShotLost(shots[index])) return;
    if (!isShotLost(shots[index - 1])) path += `M${scales.getX(timeMs) - margin},0v${height}`;
    if (!isShotLost(shots[index + 1])) path += `H${scales.getX(timeMs) + margin}V0z`;
  });
  return path;
}
