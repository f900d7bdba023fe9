import { useMutation } from '@tanstack/react-query';

import type { TaskOptions } from '../../services/task';
import { shareExportFile, type ExportFile } from '../../workflows/export/createExportFile';
import { useServices } from '../RuntimeContext';
import { useCancellableTask, type CancellableTask } from '../useCancellableTask';

export interface ExportTask<Request> extends CancellableTask<Request, ExportFile> {
  /** True while the share sheet is open. A dialog must hide meanwhile, or it covers the sheet on iOS. */
  isSharing: boolean;
  share(file: ExportFile): void;
}

/** Creates a file with `createFile`, then opens the share sheet for it. `error` covers both. */
export function useExport<Request>(
  createFile: (request: Request, options: TaskOptions) => Promise<ExportFile>,
): ExportTask<Request> {
  const services = useServices();
  const sharing = useMutation({ mutationFn: (file: ExportFile) => shareExportFile(services, file) });
  const task = useCancellableTask(createFile, (file) => sharing.mutate(file));
  return {
    ...task,
    error: task.error ?? (task.result ? sharing.error : null),
    isSharing: sharing.isPending,
    share: (file) => sharing.mutate(file),
  };
}
