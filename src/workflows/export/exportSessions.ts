import { createTimestamp } from '../../domain/dateTime';
import { hasErrorCode } from '../../domain/errors/AppError';
import { LATEST_EXPORT_JOB_ID } from '../../domain/records/exportJob';
import type { TaskOptions } from '../../services/task';
import type { WorkflowContext } from '../context';
import { createExportFile, type ExportFile } from './createExportFile';
import { planSessionExport, type SessionExportRequest } from './planSessionExport';

/** Writes the requested files of one or more sessions and returns them as one file to share. */
export async function exportSessions(
  context: WorkflowContext,
  request: SessionExportRequest,
  options: TaskOptions = {},
): Promise<ExportFile> {
  const { services, store } = context;
  const id = LATEST_EXPORT_JOB_ID;
  store.setRecord('exportJobs', {
    id,
    sessionIds: request.sessions.map((session) => session.id),
    createdAt: createTimestamp(),
    kinds: request.kinds,
    state: 'running',
    outputPaths: [],
  });
  try {
    const file = await createExportFile(services, planSessionExport(context, request), options);
    store.updateRecord('exportJobs', id, { state: 'done', outputPaths: [file.path] });
    return file;
  } catch (error) {
    if (hasErrorCode(error, 'cancelled')) store.deleteRecord('exportJobs', id);
    else store.updateRecord('exportJobs', id, { state: 'failed' });
    throw error;
  }
}
