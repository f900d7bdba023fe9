import Aperture from 'lucide-react-native/icons/aperture';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Session } from '../../domain/records/session';
import { Icon } from '../../ui/Icon';
import { colors, radii } from '../../ui/tokens';
import { getPreviewPaths } from '../../workflows/storagePaths';
import { useServices } from '../RuntimeContext';
import { useUnmergedPreview } from './useFramePreview';

const THUMBNAIL_SIZE = 82;

interface SessionThumbnailProps {
  /** Without a session, only an icon is shown. */
  session: Session | undefined;
  /** Overrides the size of a list row's thumbnail. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the bottom right corner. */
  children?: ReactNode;
}

/** The false-color map of a ready session, or else its middle frame. */
export function SessionThumbnail({ session, style, children }: SessionThumbnailProps): ReactElement {
  return (
    <View style={[styles.thumbnail, style]}>
      <Icon icon={Aperture} size={28} color="border" />
      {session && <ThumbnailImage session={session} />}
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

function ThumbnailImage({ session }: { session: Session }): ReactElement | null {
  const { fileSystem } = useServices();
  const frameUri = useUnmergedPreview(session, 'thumbnail');
  const uri =
    session.state === 'ready' ? fileSystem.getUri(getPreviewPaths(session.id).thumbnailPath) : frameUri;
  if (uri === undefined) return null;
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  corner: { position: 'absolute', right: 5, bottom: 5 },
});
