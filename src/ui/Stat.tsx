import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './tokens';

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
  isCompact?: boolean;
}

/** A labelled figure. Screen readers and tests read it as "label: value". */
export function Stat({ label, value, color, isCompact }: StatProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant={isCompact ? 'headline' : 'title'} color={color}>
        {value}
      </Text>
    </View>
  );
}
