import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { useLocale } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MissingSessionScreen } from '../../components/sessions/MissingSessionScreen';
import { formatCompact, formatPercent, formatShutter } from '../../domain/formatNumber';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/hooks';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenFooter } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { FramePager } from './FramePager';

export function FrameViewerScreen({ route }: ScreenProps<'FrameViewer'>): ReactElement {
  const locale = useLocale();
  const session = useRecord('sessions', route.params.sessionId);
  const [frameIndex, setFrameIndex] = useState(route.params.frameIndex);
  const frame = session?.frames[frameIndex];
  if (!session || !frame) return <MissingSessionScreen />;

  const frameCount = session.frames.length;
  return (
    <Screen>
      <ScreenHeader title={`Frame ${frameIndex + 1} of ${frameCount}`} backIcon={X} backLabel="Close">
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous frame"
          isDisabled={frameIndex === 0}
          onPress={() => setFrameIndex(frameIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel="Next frame"
          isDisabled={frameIndex === frameCount - 1}
          onPress={() => setFrameIndex(frameIndex + 1)}
        />
      </ScreenHeader>
      <FramePager session={session} frameIndex={frameIndex} onChange={setFrameIndex} />
      <ScreenFooter>
        <Card>
          <Row isSpread isWrapping>
            <Stat label="Shutter" value={formatShutter(frame.exposureSec, locale)} />
            <Stat label="ISO" value={String(Math.round(frame.iso))} />
            <Stat label="Aperture" value={`f/${formatCompact(frame.aperture, locale)}`} />
            {session.mergeReport && (
              <Stat label="Clipped" value={formatPercent(frame.saturatedFrac, locale)} />
            )}
          </Row>
        </Card>
      </ScreenFooter>
    </Screen>
  );
}
