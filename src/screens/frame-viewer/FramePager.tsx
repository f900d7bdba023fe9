import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  Image,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollViewInstance,
} from 'react-native';

import { FailureBanner } from '../../components/FailureBanner';
import { useFramePreview } from '../../components/sessions/useFramePreview';
import type { Frame, Session } from '../../domain/records/session';
import { LoadingView } from '../../ui/LoadingView';
import { layout } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';

interface FramePagerProps {
  session: Session;
  frameIndex: number;
  onChange: (frameIndex: number) => void;
}

/** One page per frame. Only the current page and its neighbors hold a picture. */
export function FramePager({ session, frameIndex, onChange }: FramePagerProps): ReactElement {
  const scrollView = useRef<ScrollViewInstance>(null);
  const scrolledIndex = useRef(0);
  const [pageWidth, setPageWidth] = useState(0);

  function showCurrentPage(): void {
    scrollView.current?.scrollTo({ x: frameIndex * pageWidth, animated: false });
  }

  useEffect(() => {
    if (scrolledIndex.current !== frameIndex) showCurrentPage();
  });

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const frameCount = session.frames.length;
    // During a rotation the pages still have their previous width, so the offset names no page.
    if (Math.abs(contentSize.width / frameCount - layoutMeasurement.width) > 1) return;
    scrolledIndex.current = Math.min(Math.max(Math.round(contentOffset.x / pageWidth), 0), frameCount - 1);
    onChange(scrolledIndex.current);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={showCurrentPage}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      style={layout.fill}
    >
      {session.frames.map((frame) => (
        <View key={frame.id} style={[styles.page, { width: pageWidth }]}>
          {Math.abs(frame.index - frameIndex) <= 1 && <FramePicture session={session} frame={frame} />}
        </View>
      ))}
    </ScrollView>
  );
}

function FramePicture({ session, frame }: { session: Session; frame: Frame }): ReactElement {
  const { data: uri, error, refetch } = useFramePreview(session, frame, 'full');
  if (error) {
    return (
      <View style={styles.failure}>
        <FailureBanner error={error} onRetry={() => void refetch()} />
      </View>
    );
  }
  if (uri === undefined) return <LoadingView message="Opening frame…" />;
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      accessible
      aria-label={`Frame ${frame.index + 1}`}
      style={layout.fill}
    />
  );
}

const styles = StyleSheet.create({
  page: { height: '100%', justifyContent: 'center' },
  failure: { padding: spacing.lg },
});
