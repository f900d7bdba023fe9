import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { KeepOpenBanner } from '../../components/time-lapse/KeepOpenBanner';
import { ShotsCard } from '../../components/time-lapse/ShotsCard';
import { useAvailableBytes } from '../../components/time-lapse/useAvailableBytes';
import { formatBytes } from '../../domain/formatNumber';
import { isTimeLapseActive } from '../../domain/records/timeLapse';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenFooter } from '../../ui/Screen';
import { layout } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { spacing } from '../../ui/tokens';
import { useIsLandscape } from '../../ui/useIsLandscape';
import { DimmedScreen } from './DimmedScreen';
import { LatestShots } from './LatestShots';
import { ReminderNotice } from './ReminderNotice';
import { RunButton } from './RunButton';
import { RunRing } from './RunRing';

export function TimeLapseRunScreen({ route }: ScreenProps<'TimeLapseRun'>): ReactElement {
  const timeLapse = useRecord('timeLapses', route.params.timeLapseId);
  const availableBytes = useAvailableBytes();
  const locale = useLocale();
  const isLandscape = useIsLandscape();
  const [isDimmed, setIsDimmed] = useState(false);
  if (!timeLapse) return <MissingSessionScreen />;

  const isActive = isTimeLapseActive(timeLapse);
  const ring = <RunRing timeLapse={timeLapse} />;
  return (
    <Screen>
      <ScreenHeader title={timeLapse.name} backIcon={ChevronDown} backLabel="Close">
        {isActive && (
          <IconButton icon={Moon} accessibilityLabel="Dim screen" onPress={() => setIsDimmed(true)} />
        )}
      </ScreenHeader>
      <View style={styles.columns}>
        {isLandscape && <View style={styles.ringColumn}>{ring}</View>}
        <View style={layout.fill}>
          {isActive && (
            <View style={styles.banner}>
              <KeepOpenBanner />
            </View>
          )}
          <ScrollView contentContainerStyle={styles.content}>
            {!isLandscape && ring}
            <ShotsCard timeLapse={timeLapse}>
              {availableBytes !== null && (
                <Stat label="Storage left" value={formatBytes(availableBytes, locale)} />
              )}
            </ShotsCard>
            {timeLapse.state === 'scheduled' && <ReminderNotice timeLapse={timeLapse} />}
            {(timeLapse.state === 'running' || timeLapse.completed > 0) && (
              <LatestShots timeLapseId={timeLapse.id} />
            )}
          </ScrollView>
          <ScreenFooter>
            <RunButton timeLapse={timeLapse} />
          </ScreenFooter>
        </View>
      </View>
      {isDimmed && <DimmedScreen timeLapse={timeLapse} onClose={() => setIsDimmed(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  ringColumn: { width: '40%', paddingBottom: spacing.xxl },
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.lg },
});
