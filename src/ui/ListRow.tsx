import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Shown at the end of the row, instead of the chevron of a tappable row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  iconColor = 'secondaryText',
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const row = (
    // A screen reader says the label and the value of a plain row together.
    <View accessible={!onPress && !accessory} style={styles.row}>
      {icon && <Icon icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text>{label}</Text>
          {description !== undefined && (
            <Text variant="footnote" color="secondaryText">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="secondaryText" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {accessory ?? (onPress && <Icon icon={ChevronRight} color="secondaryText" size={18} />)}
    </View>
  );
  return onPress ? (
    <Touchable accessibilityLabel={[label, description, value].filter(Boolean).join(', ')} onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // A value that does not fit beside its label moves below it.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  labels: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
});
