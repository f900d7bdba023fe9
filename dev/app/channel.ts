import { toAppError } from '../../src/domain/errors/AppError';
import type { TaskOptions } from '../../src/services/task';
import type { CallEvent, CallRequest, Placeholder, RemoteServiceName } from '../protocol';

/** The browser's end of the channel described in `protocol.ts`. */
export interface Channel {
  /** Returns an object whose methods run on the server, except those of `localMethods`. */
  getService<Service extends object>(name: RemoteServiceName, localMethods?: Partial<Service>): Service;
}

interface PendingCall {
  resolve(value: unknown): void;
  reject(error: unknown): void;
  onProgress: TaskOptions['onProgress'];
}

function encodeRequest(request: CallRequest): FormData {
  const form = new FormData();
  let fieldCount = 0;

  function insertPlaceholder(_key: string, value: unknown): unknown {
    if (value instanceof Uint8Array) {
      const fieldName = `bytes${fieldCount++}`;
      form.append(fieldName, new Blob([value.slice()]));
      return { placeholder: 'bytes', fieldName } satisfies Placeholder;
    }
    if (value instanceof AbortSignal) {
      return { placeholder: 'signal' } satisfies Placeholder;
    }
    return typeof value === 'function' ? ({ placeholder: 'onProgress' } satisfies Placeholder) : value;
  }

  form.append('request', JSON.stringify(request, insertPlaceholder));
  return form;
}

export async function openChannel(baseUrl: string): Promise<Channel> {
  const connectionId = crypto.randomUUID();
  const pendingCalls = new Map<number, PendingCall>();
  let callCount = 0;
  let lastPost: Promise<unknown> = Promise.resolve();

  /** Posts one request at a time, so that the server starts calls in the order they were made. */
  function postRequest(request: CallRequest): void {
    const body = encodeRequest(request);
    lastPost = lastPost
      .then(() => fetch(`${baseUrl}/calls/${connectionId}`, { method: 'POST', body }))
      .catch((error) => pendingCalls.get(request.callId)?.reject(error));
  }

  function receiveEvent(event: CallEvent): void {
    const call = pendingCalls.get(event.callId);
    if (event.type === 'progress') {
      call?.onProgress?.(event.fraction);
    } else if (event.type === 'result') {
      call?.resolve(event.value);
    } else {
      call?.reject(toAppError(event.failure));
    }
  }

  function callMethod(service: RemoteServiceName, method: string, parameters: unknown[]): Promise<unknown> {
    const callId = callCount++;
    const { onProgress, signal } = (parameters.at(-1) ?? {}) as TaskOptions;
    if (signal?.aborted) {
      return Promise.reject(toAppError({ code: 'cancelled', message: 'signal was aborted before the call' }));
    }
    const abortCall = (): void => postRequest({ type: 'abort', callId });
    return new Promise((resolve, reject) => {
      pendingCalls.set(callId, { resolve, reject, onProgress });
      signal?.addEventListener('abort', abortCall);
      // JSON would turn an omitted `options` parameter into null.
      const definedParameters = parameters.filter((parameter) => parameter !== undefined);
      postRequest({ type: 'call', callId, service, method, parameters: definedParameters });
    }).finally(() => {
      pendingCalls.delete(callId);
      signal?.removeEventListener('abort', abortCall);
    });
  }

  const events = new EventSource(`${baseUrl}/events/${connectionId}`);
  events.onmessage = (message) => receiveEvent(JSON.parse(message.data));
  await new Promise((resolve, reject) => {
    events.onopen = resolve;
    events.onerror = () => reject(new Error(`Cannot open ${events.url}`));
  });

  return {
    getService: <Service extends object>(name: RemoteServiceName, localMethods: Partial<Service> = {}) =>
      new Proxy(localMethods, {
        get: (target, method) =>
          // React and `await` probe objects for these properties.
          method in target || typeof method === 'symbol' || ['then', 'toJSON', '$$typeof'].includes(method)
            ? Reflect.get(target, method)
            : (...parameters: unknown[]) => callMethod(name, method, parameters),
      }) as Service,
  };
}
