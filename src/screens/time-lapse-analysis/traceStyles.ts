/** Light enough for the dark chart and for outlines on any ramp. Red is left to the clipping marks. */
const TRACE_COLORS = ['#6CC6FF', '#5FD99A', '#F4F4F6', '#FFD166', '#C9A3FF', '#FF9ED2'];
const DASH_PATTERNS = [undefined, [6, 5], [1, 4]];

export interface TraceStyle {
  color: string;
  /** Tells apart the traces that share a color. */
  dashPattern: number[] | undefined;
}

export function getTraceStyle(traceIndex: number): TraceStyle {
  return {
    color: TRACE_COLORS[traceIndex % TRACE_COLORS.length]!,
    dashPattern: DASH_PATTERNS[Math.floor(traceIndex / TRACE_COLORS.length) % DASH_PATTERNS.length],
  };
}
