import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasOriginals, type Frame, type Session } from '../../domain/records/session';
import { renderFramePreview, type FramePreviewSize } from '../../workflows/sessions/renderFramePreview';
import { useServices } from '../RuntimeContext';

/** Yields the URI of a frame's picture; stays pending without a frame or without originals. */
export function useFramePreview(
  session: Session,
  frame: Frame | undefined,
  size: FramePreviewSize,
): UseQueryResult<string> {
  const services = useServices();
  return useQuery({
    queryKey: ['framePreview', session.id, frame?.index, size],
    queryFn:
      frame && hasOriginals(session)
        ? () => renderFramePreview(services, session.id, frame, size)
        : skipToken,
  });
}

/** Yields a picture of the middle exposure for a session that has no map yet. */
export function useUnmergedPreview(session: Session, size: FramePreviewSize): string | undefined {
  const middleFrame =
    session.state === 'ready' ? undefined : session.frames[Math.floor(session.frames.length / 2)];
  return useFramePreview(session, middleFrame, size).data;
}
