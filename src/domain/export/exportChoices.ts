import { formatBytes, formatCount } from '../formatNumber';
import type { Locale } from '../locale';
import type { ExportKind } from '../records/exportJob';
import { getTotalSizeBytes, hasOriginals, type Session } from '../records/session';
import type { SessionRecords } from '../sessionFile';
import { hasGlareRating } from './glareTable';

export interface ExportChoice {
  kind: ExportKind;
  label: string;
  /** What the file holds, or why it is unavailable. */
  description: string;
  isAvailable: boolean;
}

/** Returns what the Export screen offers for these sessions, in display order. */
export function listExportChoices(allRecords: SessionRecords[], locale: Locale): ExportChoice[] {
  const sessions = allRecords.map((records) => records.session);
  const calibratedCount = allRecords.filter((records) => records.calibration !== null).length;
  const regionCount = allRecords.flatMap((records) => records.regions).length;
  const pointCount = allRecords.flatMap((records) => records.calibrationPoints).length;
  const ratingCount = allRecords.filter(hasGlareRating).length;
  return [
    {
      kind: 'falseColorPng',
      label: 'False-color PNG',
      description: 'Full resolution, with legend',
      isAvailable: true,
    },
    {
      kind: 'calibratedHdr',
      label: 'Calibrated HDR',
      description: describeCalibratedHdr(calibratedCount, sessions.length),
      isAvailable: calibratedCount > 0,
    },
    {
      kind: 'uncalibratedHdr',
      label: 'Uncalibrated HDR',
      description: 'Radiance file of estimated values',
      isAvailable: true,
    },
    {
      kind: 'csv',
      label: 'Measurements CSV',
      description: describeMeasurements(regionCount, pointCount, ratingCount),
      isAvailable: regionCount + pointCount + ratingCount > 0,
    },
    {
      kind: 'sessionZip',
      label: 'Session ZIP',
      description: `${describeSessionZip(sessions)}, up to ${formatBytes(getTotalSizeBytes(sessions), locale)}`,
      isAvailable: true,
    },
  ];
}

/** Returns a notice if any session had frames that a session ZIP cannot include, or else null. */
export function describeMissingOriginals(sessions: Session[]): string | null {
  const count = sessions.filter((session) => session.frames.length > 0 && !hasOriginals(session)).length;
  if (count === 0) return null;
  const scope = count === sessions.length ? '' : ` of ${formatCount(count, 'session')}`;
  return `The original frames${scope} were not kept, so the ZIP cannot include them.`;
}

function describeCalibratedHdr(calibratedCount: number, sessionCount: number): string {
  if (calibratedCount === 0) return 'Needs a calibration';
  return calibratedCount === sessionCount
    ? 'Radiance file for evalglare and other tools'
    : `Only for ${formatCount(calibratedCount, 'calibrated session')}`;
}

function describeMeasurements(regionCount: number, pointCount: number, ratingCount: number): string {
  const parts = [
    regionCount > 0 && formatCount(regionCount, 'region'),
    pointCount > 0 && formatCount(pointCount, 'meter reading'),
    ratingCount > 0 && formatCount(ratingCount, 'glare rating'),
  ];
  return parts.filter(Boolean).join(', ') || 'Needs a saved region or meter reading';
}

function describeSessionZip(sessions: Session[]): string {
  return sessions.some(hasOriginals) ? 'HDR, records and originals' : 'HDR and records';
}
