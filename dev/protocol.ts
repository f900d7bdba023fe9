import type { Failure } from '../src/domain/errors/AppError';

/**
 * The browser calls the server's services over one channel. It posts each request, which the server acknowledges
 * at once, and receives all results on one event stream, so slow calls never use up the browser's connections.
 *
 *   GET  /preview/<storageId>/events/<connectionId>   stream of `CallEvent`
 *   POST /preview/<storageId>/calls/<connectionId>    form with a `CallRequest` and its byte arguments
 *   GET  /preview/<storageId>/files/<storagePath>     a file
 */
export const PREVIEW_PATH = '/preview';
export const CANVASKIT_PATH = '/canvaskit.wasm';

export type RemoteServiceName =
  'cameraSensor' | 'cloudDirectory' | 'database' | 'engine' | 'faults' | 'fileSystem' | 'zipArchiver';

/** Replaces an argument that JSON cannot carry. The bytes are in the form field `fieldName`. */
export type Placeholder =
  { placeholder: 'onProgress' } | { placeholder: 'signal' } | { placeholder: 'bytes'; fieldName: string };

export type CallRequest =
  | { type: 'call'; callId: number; service: RemoteServiceName; method: string; parameters: unknown[] }
  | { type: 'abort'; callId: number };

export type CallEvent =
  | { type: 'progress'; callId: number; fraction: number }
  | { type: 'result'; callId: number; value: unknown }
  | { type: 'failure'; callId: number; failure: Failure };
