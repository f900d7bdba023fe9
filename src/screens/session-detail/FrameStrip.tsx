import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { useFramePreview } from '../../components/sessions/useFramePreview';
import { formatCount, formatShutter } from '../../domain/formatNumber';
import { hasOriginals, type Frame, type Session } from '../../domain/records/session';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function FrameStrip({ session }: { session: Session }): ReactElement | null {
  if (session.frames.length === 0) return null;
  return (
    <Section title={formatCount(session.frames.length, session.raw ? 'RAW frame' : 'JPEG frame')}>
      {hasOriginals(session) ? (
        <FlashList
          horizontal
          data={session.frames}
          keyExtractor={(frame) => frame.id}
          renderItem={({ item }) => <FrameTile session={session} frame={item} />}
          showsHorizontalScrollIndicator={false}
        />
      ) : (
        <Banner tone="neutral" message="The originals were not kept. The HDR is complete." />
      )}
    </Section>
  );
}

function FrameTile({ session, frame }: { session: Session; frame: Frame }): ReactElement {
  const navigation = useNavigation();
  const shutterText = formatShutter(frame.exposureSec, useLocale());
  const { data: uri } = useFramePreview(session, frame, 'thumbnail');
  return (
    <Touchable
      accessibilityLabel={`Frame ${frame.index + 1}, ${shutterText}`}
      onPress={() => navigation.navigate('FrameViewer', { sessionId: session.id, frameIndex: frame.index })}
      style={styles.tile}
    >
      <View style={styles.picture}>
        {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      </View>
      <Text variant="caption" isCentered numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {shutterText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { marginRight: spacing.sm, gap: spacing.xs },
  picture: {
    width: 60,
    height: 76,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
