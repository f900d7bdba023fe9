import { useScaleControls, type ScaleControls } from '../../components/scale/useScaleControls';
import type { Region } from '../../domain/records/region';
import type { ReadySession } from '../../domain/records/session';
import type { HdrImage } from '../../services/hdrEngine';
import { useCalibration, useIndexedRecords } from '../../store/hooks';
import { getHdrImage } from '../../workflows/storagePaths';

/** A session with the records that decide how it is displayed. */
export interface SessionView extends ScaleControls {
  session: ReadySession;
  image: HdrImage;
  factorK: number;
  isCalibrated: boolean;
  regions: Region[];
  reference: Region | undefined;
}

export function useSessionView(session: ReadySession): SessionView {
  const calibration = useCalibration(session);
  const factorK = calibration?.factorK ?? 1;
  const scaleControls = useScaleControls(session.id, session.summary, factorK);
  const regions = useIndexedRecords('regionsBySession', session.id);
  return {
    ...scaleControls,
    session,
    image: getHdrImage(session),
    factorK,
    isCalibrated: calibration !== undefined,
    regions,
    reference: regions.find(({ id }) => id === scaleControls.settings.referenceRegionId),
  };
}
