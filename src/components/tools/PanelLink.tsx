import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../../ui/Icon';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface PanelLinkProps {
  icon: IconComponent;
  label: string;
  value: string;
  onPress: () => void;
}

/** A row of a panel that leads to a list, a dialog or another screen. Screen readers read it as "label: value". */
export function PanelLink({ icon, label, value, onPress }: PanelLinkProps): ReactElement {
  return (
    <Touchable accessibilityLabel={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <Icon icon={icon} size={18} />
      <Row isSpread isWrapping style={styles.texts}>
        <Text>{label}</Text>
        <Text color="secondaryText" numberOfLines={1} style={layout.shrink}>
          {value}
        </Text>
      </Row>
      <Icon icon={ChevronRight} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  texts: { flex: 1, rowGap: 0 },
});
