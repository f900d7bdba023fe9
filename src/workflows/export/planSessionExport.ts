import { getExportFileName, type ExportSubject } from '../../domain/export/fileNames';
import { createSessionLegend, type LegendRenderer } from '../../domain/export/legend';
import { formatCount } from '../../domain/formatNumber';
import type { ExportKind } from '../../domain/records/exportJob';
import { resolveColorScale } from '../../domain/records/mapSettings';
import type { ReadySession } from '../../domain/records/session';
import type { Services } from '../../services';
import { getCalibration, getFactorK, getMapSettings } from '../../store/queries';
import type { RecordStore } from '../../store/RecordStore';
import type { WorkflowContext } from '../context';
import { getHdrImage } from '../storagePaths';
import type { ExportPlan, ExportStep } from './createExportFile';
import { createFalseColorStep } from './exportSteps';
import { createMeasurementSteps } from './measurementSteps';
import { createSessionCopySteps } from './sessionCopySteps';

/** Uncompressed RGBE. */
const RADIANCE_BYTES_PER_PIXEL = 4;

export interface SessionExportRequest {
  /** At least one. */
  sessions: ReadySession[];
  /** At least one. `calibratedHdr` applies only to the sessions that have a calibration. */
  kinds: ExportKind[];
  renderLegend: LegendRenderer;
}

export function planSessionExport(context: WorkflowContext, request: SessionExportRequest): ExportPlan {
  const { services, store } = context;
  const { sessions, kinds, renderLegend } = request;
  const subject = getExportSubject(store, sessions);
  const isOnlyOutput = sessions.length === 1 && kinds.length === 1;
  const stepFactories: Record<ExportKind, () => ExportStep[]> = {
    falseColorPng: () => sessions.map((session) => createMapStep(context, session, renderLegend)),
    calibratedHdr: () =>
      sessions
        .filter((session) => getCalibration(store, session))
        .map((session) => createRadianceStep(services, session, getFactorK(store, session))),
    uncalibratedHdr: () => sessions.map((session) => createRadianceStep(services, session, null)),
    csv: () => createMeasurementSteps(context, sessions, subject),
    sessionZip: () => createSessionCopySteps(context, sessions, isOnlyOutput ? 'root' : 'subdirectories'),
  };
  return {
    steps: kinds.flatMap((kind) => stepFactories[kind]()),
    archiveName: getExportFileName(subject, '.zip'),
  };
}

/** Returns what an export is named after: its only session, the time-lapse of all its sessions, or their number. */
export function getExportSubject(store: RecordStore, sessions: ReadySession[]): ExportSubject {
  const firstSession = sessions[0]!;
  if (sessions.length === 1) return firstSession;
  const { timeLapseId } = firstSession;
  const isOneTimeLapse = timeLapseId !== null && sessions.every((shot) => shot.timeLapseId === timeLapseId);
  const timeLapse = isOneTimeLapse ? store.getRecord('timeLapses', timeLapseId) : undefined;
  return timeLapse ?? { ...firstSession, name: formatCount(sessions.length, 'session') };
}

function createMapStep(
  { services, store }: WorkflowContext,
  session: ReadySession,
  renderLegend: LegendRenderer,
): ExportStep {
  const factorK = getFactorK(store, session);
  const colorScale = resolveColorScale(getMapSettings(store, session.id), session.summary, factorK);
  return createFalseColorStep(services, {
    fileName: getExportFileName(session, ' false color.png'),
    source: getHdrImage(session),
    factorK,
    legend: createSessionLegend(session, getCalibration(store, session) ?? null, colorScale, services.locale),
    renderLegend,
  });
}

function createRadianceStep({ engine }: Services, session: ReadySession, factorK: number | null): ExportStep {
  const fileName = getExportFileName(session, factorK === null ? ' uncalibrated.hdr' : ' calibrated.hdr');
  return {
    sizeBytes: session.width * session.height * RADIANCE_BYTES_PER_PIXEL,
    async write(outputDirectory, options) {
      await engine.exportRadiance(
        {
          hdrPath: getHdrImage(session).hdrPath,
          outputPath: `${outputDirectory}/${fileName}`,
          factorK,
          view: session.view,
          capturedAt: session.createdAt,
        },
        options,
      );
    },
  };
}
