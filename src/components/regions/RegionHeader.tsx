import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { CalibrationBadge } from '../CalibrationBadge';

interface RegionHeaderProps {
  name: string;
  caption: string;
  isCalibrated: boolean;
  onRename: () => void;
  onDelete: () => void;
}

export function RegionHeader({
  name,
  caption,
  isCalibrated,
  onRename,
  onDelete,
}: RegionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <View style={styles.title}>
        <Text variant="headline" role="heading" numberOfLines={1} style={layout.shrink}>
          {name}
        </Text>
        <Text variant="footnote" color="secondaryText" numberOfLines={2} style={layout.shrink}>
          {caption}
        </Text>
      </View>
      <CalibrationBadge isCalibrated={isCalibrated} />
      <View style={styles.actions}>
        <IconButton
          icon={Pencil}
          color="secondaryText"
          accessibilityLabel={`Rename ${name}`}
          onPress={onRename}
        />
        <IconButton
          icon={Trash}
          color="secondaryText"
          accessibilityLabel={`Delete ${name}`}
          onPress={onDelete}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48 },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  actions: { flexDirection: 'row', marginLeft: -spacing.xs, marginRight: -spacing.md },
});
