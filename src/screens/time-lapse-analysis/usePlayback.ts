import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { findNearestShot, isShotReady, type ReadyShot, type Shot } from '../../domain/series/shots';
import type { StoragePath } from '../../services/fileSystem';
import { getPreviewPaths } from '../../workflows/storagePaths';
import type { Series } from './useSeries';

/** A series plays in about this time, within the limits of a frame's duration. */
const PLAYBACK_DURATION_MS = 8000;
const MIN_FRAME_DURATION_MS = 33;
const MAX_FRAME_DURATION_MS = 500;

export interface Playback {
  /** The shot under the scrubber. */
  shot: Shot;
  /** `shot`, or the nearest ready one if it has no image. */
  readyShot: ReadyShot;
  /** The shot that the map is to load. It waits for the previous load, so that a fast drag still shows images. */
  requestedShot: ReadyShot;
  /** The shot whose texture the map holds. */
  displayedShot: ReadyShot;
  isPlaying: boolean;
  seekToIndex: (index: number) => void;
  play: () => void;
  pause: () => void;
  /** For the map's `onTextureSettled`. */
  setSettledPath: (path: StoragePath) => void;
}

export function getTexturePath({ session }: ReadyShot): StoragePath {
  return getPreviewPaths(session.id).smallOverviewPath;
}

/** `readyShots` must not be empty. */
export function usePlayback({ shots, readyShots }: Series): Playback {
  const isFocused = useIsFocused();
  const [index, setIndex] = useState(readyShots[0]!.index);
  const [isPlaying, setIsPlaying] = useState(false);
  const shot = shots[index] ?? shots.at(-1)!;
  const readyShot = isShotReady(shot) ? shot : findNearestShot(readyShots, shot.timeMs);

  const [requestedIndex, setRequestedIndex] = useState(readyShot.index);
  const [settledIndex, setSettledIndex] = useState<number | null>(null);
  function getReadyShot(shotIndex: number): ReadyShot {
    const candidate = shots[shotIndex];
    return candidate && isShotReady(candidate) ? candidate : readyShot;
  }
  const requestedShot = getReadyShot(requestedIndex);
  const isSettled = settledIndex === requestedShot.index;
  if (isSettled && requestedIndex !== readyShot.index) setRequestedIndex(readyShot.index);

  const nextIndex = readyShots.find((candidate) => candidate.index > shot.index)?.index;
  if (isPlaying && (nextIndex === undefined || !isFocused)) setIsPlaying(false);
  const isShotDisplayed = settledIndex === readyShot.index;
  const frameDurationMs = Math.min(
    Math.max(PLAYBACK_DURATION_MS / readyShots.length, MIN_FRAME_DURATION_MS),
    MAX_FRAME_DURATION_MS,
  );
  useEffect(() => {
    if (!isPlaying || !isShotDisplayed || nextIndex === undefined) return;
    const timer = setTimeout(() => setIndex(nextIndex), frameDurationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, isShotDisplayed, nextIndex, frameDurationMs]);

  return {
    shot,
    readyShot,
    requestedShot,
    displayedShot: getReadyShot(settledIndex ?? requestedIndex),
    isPlaying,
    seekToIndex(shotIndex) {
      setIsPlaying(false);
      setIndex(Math.min(Math.max(shotIndex, 0), shots.length - 1));
    },
    play() {
      if (nextIndex === undefined) setIndex(readyShots[0]!.index);
      setIsPlaying(true);
    },
    pause: () => setIsPlaying(false),
    setSettledPath(path) {
      if (path === getTexturePath(requestedShot)) setSettledIndex(requestedShot.index);
    },
  };
}
