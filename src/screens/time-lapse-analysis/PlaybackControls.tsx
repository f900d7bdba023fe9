import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { describeShotPosition, formatShotTime } from '../../domain/series/describeSeries';
import { IconButton } from '../../ui/IconButton';
import { Slider } from '../../ui/Slider';
import { layout } from '../../ui/Stack';
import { AXIS_WIDTH } from './ChartPlot';
import type { Playback } from './usePlayback';
import type { Series } from './useSeries';

/** The play button and the scrubber, which spans the same width as the chart's time axis. */
export function PlaybackControls({ series, playback }: { series: Series; playback: Playback }): ReactElement {
  const locale = useLocale();
  const { timeLapse, shots, readyShots } = series;
  const { shot, isPlaying } = playback;
  return (
    <View style={styles.row}>
      <View style={styles.button}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
          color="inverseText"
          background="accent"
          isDisabled={readyShots.length < 2}
          onPress={isPlaying ? playback.pause : playback.play}
        />
      </View>
      <Slider
        accessibilityLabel="Shot"
        valueText={`${describeShotPosition(shot, timeLapse)}, ${formatShotTime(shot, timeLapse, locale)}`}
        value={shot.index}
        min={0}
        max={shots.length - 1}
        onChange={playback.seekToIndex}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { width: AXIS_WIDTH },
});
