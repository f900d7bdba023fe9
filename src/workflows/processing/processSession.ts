import { createColorTable } from '../../domain/colorScale';
import { isFileDamaged, throwIfAborted } from '../../domain/errors/AppError';
import type { ImageSummary } from '../../domain/measurement';
import { resolveColorScale } from '../../domain/records/mapSettings';
import { hasOriginals, type Session } from '../../domain/records/session';
import type { TaskOptions } from '../../services/task';
import { getMapSettings } from '../../store/queries';
import type { WorkflowContext } from '../context';
import { createSubtask } from '../createSubtask';
import { writeRecoveryFile } from '../sessions/sessionFiles';
import {
  COVERAGE_FILE,
  FRAMES_DIRECTORY,
  getHdrImage,
  getPreviewPaths,
  getSessionDirectory,
  getSessionPath,
  HDR_FILE,
  PREVIEWS_DIRECTORY,
} from '../storagePaths';

type MergedSession = Session & { hdrPath: string };

/** The merge's fraction of the progress; previews take the rest. */
const MERGE_PROGRESS_FRACTION = 0.8;

/**
 * Takes a session from stored frames, or from a stored HDR, to `ready`.
 * It can be repeated after an interruption at any step.
 */
export async function processSession(
  context: WorkflowContext,
  session: Session,
  options: TaskOptions,
): Promise<void> {
  const { store, services } = context;
  const summary = await buildImages(context, session, options);
  throwIfAborted(options.signal);

  await writeRecoveryFile(context, store.getRecord('sessions', session.id) ?? session);
  if (!session.keepOriginals) {
    await services.fileSystem.remove(getSessionPath(session.id, FRAMES_DIRECTORY));
  }
  const sizeBytes = await services.fileSystem.getSizeBytes(getSessionDirectory(session.id));
  store.updateRecord('sessions', session.id, { state: 'ready', summary, sizeBytes, interruptionCount: 0 });
}

/** Merges the frames if the session has no HDR yet, or a damaged one that its originals can replace. */
async function buildImages(
  context: WorkflowContext,
  session: Session,
  options: TaskOptions,
): Promise<ImageSummary> {
  if (session.hdrPath !== null) {
    try {
      return await renderPreviews(context, { ...session, hdrPath: session.hdrPath }, options);
    } catch (error) {
      if (!isFileDamaged(error) || !hasOriginals(session)) throw error;
    }
  }
  const mergedSession = await mergeFrames(
    context,
    session,
    createSubtask(options, 0, MERGE_PROGRESS_FRACTION),
  );
  return renderPreviews(context, mergedSession, createSubtask(options, MERGE_PROGRESS_FRACTION, 1));
}

async function mergeFrames(
  { services, store }: WorkflowContext,
  session: Session,
  options: TaskOptions,
): Promise<MergedSession> {
  const { width, height, view, report } = await services.engine.mergeBracket(
    {
      framePaths: session.frames.map((frame) => getSessionPath(session.id, frame.path)),
      hdrPath: getSessionPath(session.id, HDR_FILE),
      coveragePath: getSessionPath(session.id, COVERAGE_FILE),
      fieldOfViewDeg: session.fieldOfViewDeg,
    },
    options,
  );
  const frames = session.frames.map((frame, index) => ({
    ...frame,
    saturatedFrac: report.frames[index]!.saturatedFraction,
  }));
  const changes = {
    width,
    height,
    view,
    frames,
    mergeReport: report,
    hdrPath: HDR_FILE,
    coveragePath: COVERAGE_FILE,
  };
  store.updateRecord('sessions', session.id, changes);
  await store.flushChanges();
  return { ...session, ...changes };
}

async function renderPreviews(
  { services: { engine, fileSystem }, store }: WorkflowContext,
  session: MergedSession,
  options: TaskOptions,
): Promise<ImageSummary> {
  const { thumbnailPath, ...previewPaths } = getPreviewPaths(session.id);
  await fileSystem.createDirectory(getSessionPath(session.id, PREVIEWS_DIRECTORY));
  const summary = await engine.renderPreviews(
    { image: getHdrImage(session), whitePoint: session.mergeReport?.whitePoint ?? null, ...previewPaths },
    options,
  );
  await engine.renderFalseColor({
    source: previewPaths.smallOverviewPath,
    colorTable: createColorTable(resolveColorScale(getMapSettings(store, session.id), summary, 1), 1),
    legendPath: null,
    outputPath: thumbnailPath,
  });
  return summary;
}
