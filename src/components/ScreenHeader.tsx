import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../ui/tokens';

interface ScreenHeaderProps {
  /** A string is shown as the title; an element replaces it. */
  title: string | ReactElement;
  backIcon?: IconComponent;
  backLabel?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon={backIcon} accessibilityLabel={backLabel} onPress={() => navigation.goBack()} />
      </View>
      {typeof title === 'string' ? (
        <Text
          variant="headline"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}
          style={styles.title}
        >
          {title}
        </Text>
      ) : (
        title
      )}
      <View style={[styles.side, styles.trailingSide]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingHorizontal: spacing.sm, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { maxWidth: '56%', fontSize: 17 },
});
