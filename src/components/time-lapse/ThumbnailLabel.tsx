import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';

/** A short label that stays readable over any image. */
export function ThumbnailLabel({ label, icon }: { label: string; icon?: IconComponent }): ReactElement {
  return (
    <Row gap="xs" style={styles.label}>
      {icon && <Icon icon={icon} size={12} />}
      <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.overlay,
  },
});
