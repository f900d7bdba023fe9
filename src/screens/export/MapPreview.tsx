import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../components/RuntimeContext';
import { resolveColorScale } from '../../domain/records/mapSettings';
import type { ReadySession } from '../../domain/records/session';
import { useMapSettings } from '../../store/hooks';
import { colors, radii } from '../../ui/tokens';
import { renderMapPreview } from '../../workflows/export/renderMapPreview';

/** A small map in the session's current colors, which its stored thumbnail may not have. */
export function MapPreview({
  session,
  style,
}: {
  session: ReadySession;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const services = useServices();
  const colorScale = resolveColorScale(useMapSettings(session.id), session.summary, 1);
  const { data: uri } = useQuery({
    queryKey: ['mapPreview', session.id, colorScale],
    queryFn: () => renderMapPreview(services, session.id, colorScale),
  });
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, backgroundColor: colors.control, overflow: 'hidden' },
});
