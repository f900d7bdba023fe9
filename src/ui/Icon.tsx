import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { colors, type ColorName } from './tokens';

/** Import each icon from `lucide-react-native/icons/<name>`; the package's index would bundle all of them. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Glyph size={size} color={colors[color]} style={{ flexShrink: 0 }} aria-hidden />;
}
