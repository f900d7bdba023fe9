import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFailure } from '../../domain/errors/describeFailure';
import { formatCount } from '../../domain/formatNumber';
import { Icon } from '../../ui/Icon';
import { Column, layout } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import type { ImportFailure } from '../../workflows/import/importFiles';
import { useLocale } from '../RuntimeContext';

export function ImportFailureRow({ fileNames, failure }: ImportFailure): ReactElement {
  const locale = useLocale();
  const [firstName, ...otherNames] = fileNames;
  return (
    <View role="alert" style={styles.row}>
      <Icon icon={TriangleAlert} color="danger" size={18} />
      <Column gap="xs" style={layout.fill}>
        <Text variant="label" color="danger" numberOfLines={3}>
          {otherNames.length === 0
            ? firstName
            : `${firstName} and ${formatCount(otherNames.length, 'other file')}`}
        </Text>
        <Text variant="footnote">{describeFailure(failure, locale)}</Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.dangerSurface,
  },
});
