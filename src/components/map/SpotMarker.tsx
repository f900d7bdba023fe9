import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../ui/tokens';

/** A ring that leaves the marked pixel visible. */
export function SpotMarker({ color = colors.text }: { color?: string }): ReactElement {
  return (
    <Svg width={24} height={24} fill="none">
      <Circle cx={12} cy={12} r={8} stroke={colors.scrim} strokeWidth={5} />
      <Circle cx={12} cy={12} r={8} stroke={color} strokeWidth={2.5} />
    </Svg>
  );
}
