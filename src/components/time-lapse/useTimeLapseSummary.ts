import { useTableSelector } from '../../store/hooks';

export interface TimeLapseSummary {
  sessionCount: number;
  readyCount: number;
  processingCount: number;
  failedCount: number;
  /** True if there is a ready session and every one is calibrated. */
  isCalibrated: boolean;
  sizeBytes: number;
  /** The ready session in the middle of the series, or else the first session. */
  coverSessionId: string | null;
}

/** Sums up the sessions of a time-lapse that are outside Recently deleted. */
export function useTimeLapseSummary(timeLapseId: string): TimeLapseSummary {
  return useTableSelector('sessions', (store) => {
    const sessions = store.listIndexedRecords('sessionsByList', timeLapseId);
    const readySessions = sessions.filter(({ state }) => state === 'ready');
    return {
      sessionCount: sessions.length,
      readyCount: readySessions.length,
      processingCount: sessions.filter(({ state }) => state === 'processing').length,
      failedCount: sessions.filter(({ state }) => state === 'failed').length,
      isCalibrated:
        readySessions.length > 0 && readySessions.every(({ calibrationId }) => calibrationId !== null),
      sizeBytes: sessions.reduce((sum, session) => sum + session.sizeBytes, 0),
      coverSessionId: (readySessions[Math.floor(readySessions.length / 2)] ?? sessions[0])?.id ?? null,
    };
  });
}
