import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import type { LegendRenderer } from '../../src/domain/export/legend';
import type { ExportKind } from '../../src/domain/records/exportJob';
import { createMapSettings } from '../../src/domain/records/mapSettings';
import type { ReadySession, Session } from '../../src/domain/records/session';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import type { WorkflowContext } from '../../src/workflows/context';
import { exportSessions } from '../../src/workflows/export/exportSessions';
import { importFiles } from '../../src/workflows/import/importFiles';
import type { Runtime } from '../../src/workflows/runtime';
import { getHdrImage } from '../../src/workflows/storagePaths';
import type { SelectedFile } from '../fakes/documentPicker';
import { addSession, type SessionOptions } from './addSession';
import type { FakeServices } from './createFakeServices';

export const BLANK_LEGEND_HEIGHT = 4;

/** Stands in for Skia, which Node tests do not load. */
export const renderBlankLegend: LegendRenderer = async ({ mapSize }) => {
  const png = new PNG({ width: mapSize.width, height: BLANK_LEGEND_HEIGHT });
  png.data.fill(255);
  return PNG.sync.write(png);
};

/** Stores a ready session with one record of every kind: k = 2, a meter reading, a line and Viridis. */
export async function addAnalyzedSession(context: WorkflowContext, options: SessionOptions = {}) {
  const { services, store } = context;
  const session = (await addSession(context, options)) as ReadySession;
  const { id: sessionId, createdAt } = session;
  const [calibrationId, pointId, regionId] = ['k', 'point', 'line'].map((suffix) => `${sessionId}-${suffix}`);
  const shape = {
    type: 'line' as const,
    points: [
      { x: 10, y: 20 },
      { x: 19, y: 20 },
    ],
    radiusPx: null,
  };
  const { statistics } = await services.engine.measureRegion({ image: getHdrImage(session), shape });

  store.setRecord('regions', {
    ...shape,
    id: regionId!,
    sessionId,
    createdAt,
    name: 'Desk',
    stats: statistics,
  });
  store.setRecord('calibrations', {
    id: calibrationId!,
    sessionId,
    createdAt,
    source: 'meter',
    factorK: 2,
    r2: null,
    maePct: 0,
    profile: null,
  });
  store.setRecord('calibrationPoints', {
    id: pointId!,
    sessionId,
    calibrationId: calibrationId!,
    createdAt,
    x: 12,
    y: 30,
    radiusPx: 3,
    meterCdm2: 200,
    estimatedCdm2: 100,
    isExcluded: false,
  });
  store.setRecord('mapSettings', {
    ...createMapSettings(sessionId, DEFAULT_SETTINGS),
    ramp: 'viridis',
    range: { min: 5, max: 2500 },
    referenceRegionId: regionId!,
  });
  store.updateRecord('sessions', sessionId, { calibrationId });
  return store.getRecord('sessions', sessionId) as ReadySession;
}

/** Exports and returns the file as the document picker would offer it. */
export async function exportFile(context: WorkflowContext, sessions: Session[], kinds: ExportKind[]) {
  const request = { sessions: sessions as ReadySession[], kinds, renderLegend: renderBlankLegend };
  const { name, path } = await exportSessions(context, request);
  return { name, bytes: readFileSync((context.services as FakeServices).resolvePath(path)) };
}

/** Imports the files and waits for their processing. */
export async function importSelectedFiles(runtime: Runtime, files: SelectedFile[]) {
  (runtime.services as FakeServices).documentPicker.selectFiles(files);
  const { sessionIds, failures } = await importFiles(runtime);
  await runtime.processing.waitUntilIdle();
  return {
    sessions: sessionIds.map((id) => runtime.store.getRecord('sessions', id)!),
    failures: failures.map(({ fileNames, failure }) => ({ fileNames, code: failure.code })),
  };
}
