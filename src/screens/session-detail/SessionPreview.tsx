import { useNavigation } from '@react-navigation/native';
import Aperture from 'lucide-react-native/icons/aperture';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../components/RuntimeContext';
import { RepairBanner } from '../../components/sessions/RepairBanner';
import { useUnmergedPreview } from '../../components/sessions/useFramePreview';
import type { Session } from '../../domain/records/session';
import { Icon } from '../../ui/Icon';
import { colors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getPreviewPaths } from '../../workflows/storagePaths';

const WINDOW_HEIGHT_FRACTION = 0.42;

/** The tone-mapped HDR, which opens Analysis, or the middle frame until there is one. */
export function SessionPreview({ session }: { session: Session }): ReactElement {
  const frameUri = useUnmergedPreview(session, 'full');
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  if (session.state !== 'ready') {
    return (
      <View style={[styles.frame, { height }]}>
        <Icon icon={Aperture} size={48} color="border" />
        {frameUri !== undefined && (
          <Image source={{ uri: frameUri }} style={[StyleSheet.absoluteFill, styles.dimmed]} />
        )}
      </View>
    );
  }
  return <HdrPreview sessionId={session.id} height={height} />;
}

function HdrPreview({ sessionId, height }: { sessionId: string; height: number }): ReactElement {
  const { fileSystem } = useServices();
  const navigation = useNavigation();
  const [isDamaged, setIsDamaged] = useState(false);
  if (isDamaged) return <RepairBanner sessionId={sessionId} />;
  return (
    <Touchable
      accessibilityLabel="HDR preview"
      accessibilityHint="Opens the luminance map"
      onPress={() => navigation.navigate('Analysis', { sessionId })}
      style={[styles.frame, { height }]}
    >
      <Image
        source={{ uri: fileSystem.getUri(getPreviewPaths(sessionId).toneMappedPath) }}
        onError={() => setIsDamaged(true)}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.5 },
});
