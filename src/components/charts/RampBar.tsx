import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getScaleColor, getScaleLuminance, type ColorScale } from '../../domain/colorScale';

const STOP_COUNT = 48;

interface RampBarProps {
  colorScale: ColorScale;
  /** The luminance from the left to the right edge. Defaults to `colorScale`, which shows the whole ramp. */
  axis?: ColorScale;
  height: number;
  cornerRadius?: number;
}

/** A horizontal strip, as wide as its parent, of the colors that `colorScale` gives to `axis`. */
export function RampBar({
  colorScale,
  axis = colorScale,
  height,
  cornerRadius = 0,
}: RampBarProps): ReactElement {
  const gradientId = useId();
  const offsets = Array.from({ length: STOP_COUNT }, (_, index) => index / (STOP_COUNT - 1));
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {offsets.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={getScaleColor(colorScale, getScaleLuminance(axis, offset))}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={height} rx={cornerRadius} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
