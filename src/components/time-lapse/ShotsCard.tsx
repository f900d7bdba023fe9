import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeProblem, groupShotStatuses, type ShotStatus } from '../../domain/describeTimeLapse';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/tokens';

const MAX_TICK_COUNT = 64;

/** Fewer ticks are wide, and would look heavy at full height. */
const MIN_TALL_TICK_COUNT = 30;

const TICK_COLORS: Record<ShotStatus, string> = {
  completed: colors.text,
  missed: colors.danger,
  pending: colors.border,
};

interface ShotsCardProps {
  timeLapse: TimeLapse;
  /** A third figure. */
  children?: ReactNode;
}

/** The counts of a time-lapse above a strip of its shots, in which a missed shot is red and shorter. */
export function ShotsCard({ timeLapse, children }: ShotsCardProps): ReactElement {
  const problem = describeProblem(timeLapse);
  const isFailure = timeLapse.state === 'stopped' && timeLapse.error !== null;
  return (
    <Card>
      <Row isSpread isWrapping>
        <Stat label="Completed" value={`${timeLapse.completed} of ${timeLapse.count}`} />
        <Stat label="Missed" value={String(timeLapse.missed)} />
        {children}
      </Row>
      <View aria-hidden style={[styles.ticks, timeLapse.count < MIN_TALL_TICK_COUNT && styles.flatTicks]}>
        {groupShotStatuses(timeLapse, MAX_TICK_COUNT).map((status, index) => (
          <View
            key={index}
            style={[
              styles.tick,
              status === 'missed' && styles.missedTick,
              { backgroundColor: TICK_COLORS[status] },
            ]}
          />
        ))}
      </View>
      {problem !== null && (
        <Text
          variant="footnote"
          color={isFailure ? 'danger' : 'secondaryText'}
          role={isFailure ? 'alert' : undefined}
        >
          {problem}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ticks: { height: 18, flexDirection: 'row', alignItems: 'center', gap: 2 },
  tick: { flex: 1, height: '100%', borderRadius: 3 },
  flatTicks: { height: 8, gap: 3 },
  missedTick: { height: '55%' },
});
