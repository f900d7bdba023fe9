import { scaleLinear, scaleLog } from 'd3-scale';

import type { LuminanceRange, ScaleType } from './colorScale';

/** A chart or legend axis in cd/m². A log axis needs `min > 0`. A `ColorScale` is an axis. */
export interface LuminanceAxis extends LuminanceRange {
  scale: ScaleType;
}

/** Leading digits of log ticks, densest first. */
const LOG_TICK_DIGITS = [[1, 2, 5], [1, 3], [1]];

/** Returns at most `maxTickCount` round values within the axis, ascending. */
export function getLuminanceTicks({ scale, min, max }: LuminanceAxis, maxTickCount: number): number[] {
  return scale === 'log' && max / min >= 10
    ? getLogTicks(min, max, maxTickCount)
    : getLinearTicks(min, max, maxTickCount);
}

function getLinearTicks(min: number, max: number, maxTickCount: number): number[] {
  // d3 takes the count as a hint and may exceed it.
  for (let count = maxTickCount; count > 0; count--) {
    const ticks = scaleLinear().domain([min, max]).ticks(count);
    if (ticks.length <= maxTickCount) return ticks;
  }
  return [];
}

function getLogTicks(min: number, max: number, maxTickCount: number): number[] {
  // With a count just above the number of decades, d3 returns every multiple of each power of ten.
  const multiples = scaleLog()
    .domain([min, max])
    .ticks(Math.ceil(Math.log10(max / min)) + 1);
  const candidates = LOG_TICK_DIGITS.map((digits) =>
    multiples.filter((tick) => digits.includes(Number(tick.toExponential(0)[0]))),
  );
  const ticks = candidates.find(({ length }) => length <= maxTickCount) ?? candidates.at(-1)!;
  const stride = Math.ceil(ticks.length / maxTickCount);
  return ticks.filter((_, index) => index % stride === 0);
}

/** Returns an axis that contains `range`, with `paddingFraction` of its length added at each end. */
export function createPaddedAxis(
  scale: ScaleType,
  { min, max }: LuminanceRange,
  paddingFraction: number,
): LuminanceAxis {
  // A uniform region has `min === max`; it gets an axis about its value.
  if (scale === 'log') {
    const factor = Math.max((max / min) ** paddingFraction, 1.02);
    return { scale, min: min / factor, max: max * factor };
  }
  const padding = Math.max((max - min) * paddingFraction, max * 0.02);
  return { scale, min: Math.max(min - padding, 0), max: max + padding };
}
