import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LuminanceMap } from '../../components/map/LuminanceMap';
import { MapAnchor } from '../../components/map/MapAnchor';
import { MapHandle } from '../../components/map/MapHandle';
import { getSessionMapSource } from '../../components/map/mapSource';
import { SpotMarker } from '../../components/map/SpotMarker';
import type { DiagnosedPoint } from '../../domain/calibration/diagnostics';
import { resolveColorScale } from '../../domain/records/mapSettings';
import type { ReadySession } from '../../domain/records/session';
import { createPointShape } from '../../domain/shapes';
import { useMapSettings } from '../../store/hooks';
import { layout } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { getPointColor } from './getPointColor';
import { PointMarker } from './PointMarker';
import type { PointDraft, PointDrafting } from './usePointDraft';

interface CalibrationMapProps {
  session: ReadySession;
  points: DiagnosedPoint[];
  drafting: PointDrafting;
}

export function CalibrationMap({ session, points, drafting }: CalibrationMapProps): ReactElement {
  const { draft, positionDraft, editPoint, updateDraft } = drafting;
  const colorScale = resolveColorScale(useMapSettings(session.id), session.summary, 1);
  const otherPoints = points.filter((point) => point.id !== draft?.id);
  const outlines = [...otherPoints, ...(draft ? [draft] : [])].map(({ id, x, y, radiusPx }) => ({
    id,
    shape: createPointShape({ x, y }, radiusPx),
    color: id === draft?.id ? colors.accent : undefined,
  }));

  function renderPoint(point: DiagnosedPoint): ReactElement {
    const marker = <PointMarker number={point.number} color={getPointColor(point, points)} />;
    // Only the draft can be dragged while there is one, so that a typed reading is never replaced.
    return draft ? (
      <MapAnchor key={point.id} point={point}>
        {marker}
      </MapAnchor>
    ) : (
      <MapHandle
        key={point.id}
        point={point}
        accessibilityLabel={`Marker ${point.number}`}
        onMove={(pixel) => editPoint(point, pixel)}
        onTap={() => editPoint(point)}
      >
        {marker}
      </MapHandle>
    );
  }

  function renderDraft({ id, x, y, number }: PointDraft): ReactElement {
    return (
      <MapHandle key={id} point={{ x, y }} accessibilityLabel={`Marker ${number}`} onMove={updateDraft}>
        <SpotMarker color={colors.accent} />
      </MapHandle>
    );
  }

  // One keyed list, so that a handle stays mounted when dragging it turns its point into the draft.
  const markers = [
    ...points.map((point) => (point.id === draft?.id ? renderDraft(draft) : renderPoint(point))),
    ...(draft?.isNew && points.every((point) => point.id !== draft.id) ? [renderDraft(draft)] : []),
  ];

  return (
    <View style={layout.fill}>
      <LuminanceMap
        source={getSessionMapSource(session)}
        mode="original"
        colorScale={colorScale}
        factorK={1}
        outlines={outlines}
        shouldFill
        onTap={positionDraft}
      >
        {markers}
      </LuminanceMap>
      {points.length === 0 && (
        <View style={styles.hint}>
          <Text variant="footnote">
            {draft ? 'Drag the ring onto the spot' : 'Tap where you aimed the meter'}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
});
