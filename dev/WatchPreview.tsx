import Aperture from 'lucide-react-native/icons/aperture';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { DisplayState } from '../src/domain/watch/messages';
import { colors } from '../src/ui/tokens';
import type { FakeWatch } from '../test/fakes/watch';

const RING_SIZE = 72;
const RING_RADIUS = 33;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const STATUS_ICONS = {
  ready: { Icon: Aperture, color: colors.accent },
  capturing: { Icon: Aperture, color: colors.accent },
  finished: { Icon: Check, color: colors.success },
  failed: { Icon: TriangleAlert, color: colors.danger },
  unavailable: { Icon: Smartphone, color: colors.secondaryText },
};

function StatusRing({ status, progress }: Pick<DisplayState, 'status' | 'progress'>): ReactElement {
  const { Icon, color } = STATUS_ICONS[status];
  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, strokeWidth: 6, fill: 'none' };
  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ringTrack}>
        <Circle {...circle} stroke={colors.control} />
        {progress && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * progress.completedCount) / progress.totalCount, RING_LENGTH]}
          />
        )}
      </Svg>
      {progress ? (
        <Text style={[styles.count, progress.totalCount > 99 && styles.longCount]}>
          {progress.completedCount}/{progress.totalCount}
        </Text>
      ) : (
        <Icon color={color} size={28} />
      )}
    </View>
  );
}

/** The layout of `targets/watch/RemoteView.swift`, driven by the same messages. */
export function WatchPreview({ watch }: { watch: FakeWatch }): ReactElement {
  const state = useSyncExternalStore(watch.addDisplayListener, watch.getDisplayState);
  useEffect(() => watch.openApp(), [watch]);
  const { action } = state;

  return (
    <View testID="watch" style={styles.watchCase}>
      <StatusRing status={state.status} progress={state.progress} />
      <View style={action && styles.message}>
        <Text style={styles.title}>{state.title}</Text>
        <Text style={styles.detail}>{state.detail}</Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => watch.sendRequest(action)}
          style={({ pressed }) => [
            styles.button,
            action === 'stop' && styles.stop,
            pressed && styles.pressed,
          ]}
        >
          <Text style={[styles.title, { color: action === 'stop' ? colors.danger : colors.background }]}>
            {action === 'stop' ? 'Stop' : 'Trigger'}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  watchCase: {
    width: 210,
    height: 254,
    padding: 14,
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 52,
    borderWidth: 6,
    borderColor: colors.border,
    backgroundColor: '#000000',
  },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ringTrack: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { color: colors.text, fontSize: 20, fontWeight: '600', fontVariant: ['tabular-nums'] },
  longCount: { fontSize: 13 },
  message: { flex: 1, justifyContent: 'center' },
  title: { color: colors.text, fontSize: 16, fontWeight: '600', textAlign: 'center' },
  detail: { marginTop: 2, color: colors.secondaryText, fontSize: 13, textAlign: 'center' },
  button: {
    alignSelf: 'stretch',
    height: 44,
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.accent,
  },
  stop: { backgroundColor: colors.control },
  pressed: { opacity: 0.7 },
});
