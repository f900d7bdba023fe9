import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { MessageView } from '../../ui/MessageView';
import { Screen } from '../../ui/Screen';
import { SeriesWorkspace } from './SeriesWorkspace';
import { useSeries, type Series } from './useSeries';

export function TimeLapseAnalysisScreen({ route }: ScreenProps<'TimeLapseAnalysis'>): ReactElement {
  const timeLapse = useRecord('timeLapses', route.params.timeLapseId);
  return timeLapse ? <SeriesAnalysis timeLapse={timeLapse} /> : <MissingSessionScreen />;
}

function SeriesAnalysis({ timeLapse }: { timeLapse: TimeLapse }): ReactElement {
  const series = useSeries(timeLapse);
  return series.readyShots.length > 0 ? (
    <SeriesWorkspace series={series} />
  ) : (
    <NoShotScreen series={series} />
  );
}

function NoShotScreen({ series: { timeLapse, shots } }: { series: Series }): ReactElement {
  const navigation = useNavigation();
  const isWaiting = isTimeLapseActive(timeLapse) || shots.some(({ status }) => status === 'processing');
  return (
    <Screen>
      <ScreenHeader title={timeLapse.name} />
      <MessageView
        icon={ChartLine}
        title={isWaiting ? 'No shot is ready yet' : 'No shot to analyze'}
        message={
          isWaiting
            ? 'The map and the chart appear here as soon as the first shot is processed.'
            : 'Every shot was missed, failed or deleted. Retry a failed shot, or restore one from Recently deleted.'
        }
      >
        <Button label="Show shots" variant="secondary" onPress={() => navigation.goBack()} />
      </MessageView>
    </Screen>
  );
}
