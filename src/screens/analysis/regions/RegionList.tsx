import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalibrationBadge } from '../../../components/CalibrationBadge';
import { useLocale, useRuntime } from '../../../components/RuntimeContext';
import { SHAPE_ICONS } from '../../../components/tools/ToolBar';
import { formatRatio, formatStatistic } from '../../../domain/describeStatistics';
import type { Region } from '../../../domain/records/region';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Menu } from '../../../ui/Menu';
import { Column, layout, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { toggleReferenceRegion } from '../../../workflows/regions/regionActions';
import type { SessionView } from '../useSessionView';

interface RegionActions {
  view: SessionView;
  onSelect: (region: Region) => void;
  onRename: (region: Region) => void;
  onDelete: (region: Region) => void;
}

export function RegionList({ onClose, ...actions }: RegionActions & { onClose: () => void }): ReactElement {
  const { regions, reference, isCalibrated } = actions.view;
  return (
    <View>
      <Row style={styles.header}>
        <Text variant="headline" role="heading" style={layout.shrink}>
          Saved regions
        </Text>
        {regions.length > 0 && <CalibrationBadge isCalibrated={isCalibrated} />}
        <Button label="Done" variant="link" onPress={onClose} style={styles.done} />
      </Row>
      {regions.map((region) => (
        <RegionRow key={region.id} region={region} {...actions} />
      ))}
      {regions.length > 1 && !reference && (
        <Text variant="footnote" color="secondaryText" style={styles.hint}>
          Make one region the reference, from its menu, to see each region’s ratio to it.
        </Text>
      )}
      {regions.length === 0 && (
        <Column gap="sm" style={styles.empty}>
          <Icon icon={Shapes} size={28} color="secondaryText" />
          <Text variant="headline">No saved regions</Text>
          <Text variant="footnote" color="secondaryText" isCentered>
            Choose Point, Line or Polygon and tap the image. Whatever you measure is kept here.
          </Text>
        </Column>
      )}
    </View>
  );
}

function RegionRow({
  view,
  region,
  onSelect,
  onRename,
  onDelete,
}: RegionActions & { region: Region }): ReactElement {
  const { store } = useRuntime();
  const locale = useLocale();
  const isReference = region.id === view.reference?.id;
  const mean = `Mean ${formatStatistic(region.stats, 'mean', view.factorK, locale)} cd/m²`;
  const comparison = isReference
    ? 'Reference'
    : view.reference && formatRatio(region.stats, view.reference.stats, locale);
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        accessibilityLabel={[region.name, mean, comparison].filter(Boolean).join(', ')}
        onPress={() => onSelect(region)}
        style={styles.rowButton}
      >
        <Icon icon={SHAPE_ICONS[region.type]} color="secondaryText" />
        <View style={layout.fill}>
          <Text numberOfLines={1}>{region.name}</Text>
          <Text variant="footnote" color="secondaryText">
            {mean}
          </Text>
        </View>
        <Text variant="label" color={isReference ? 'accent' : 'text'}>
          {comparison}
        </Text>
      </Touchable>
      <Menu
        title={region.name}
        color="secondaryText"
        items={[
          { label: 'Rename', icon: Pencil, onPress: () => onRename(region) },
          {
            label: isReference ? 'Stop using as reference' : 'Use as reference',
            icon: Scale,
            onPress: () => toggleReferenceRegion(store, region),
          },
          { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => onDelete(region) },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48 },
  done: { marginLeft: 'auto', marginRight: -spacing.sm },
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  rowButton: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { paddingTop: spacing.sm },
  empty: { alignItems: 'center', padding: spacing.xl },
});
