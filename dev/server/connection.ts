import { AppError, toFailure } from '../../src/domain/errors/AppError';
import type { CallEvent, CallRequest, Placeholder, RemoteServiceName } from '../protocol';

export type RemoteServices = Record<RemoteServiceName, object>;

/** The server's end of the channel to one page. */
export interface Connection {
  /** Starts or aborts a call. Resolves without waiting for the call's result. */
  receiveRequest(form: FormData): Promise<void>;
  /** Aborts every running call, as quitting the app would. */
  close(): void;
}

async function readByteFields(form: FormData): Promise<Map<string, Uint8Array>> {
  const fields = new Map<string, Uint8Array>();
  for (const [name, value] of form.entries()) {
    if (typeof value !== 'string') {
      fields.set(name, new Uint8Array(await value.arrayBuffer()));
    }
  }
  return fields;
}

export function createConnection(
  services: RemoteServices,
  sendEvent: (event: CallEvent) => void,
): Connection {
  const abortControllers = new Map<number, AbortController>();

  async function runCall({
    callId,
    service,
    method,
    parameters,
  }: CallRequest & { type: 'call' }): Promise<void> {
    try {
      if (!Object.hasOwn(services, service) || !Object.hasOwn(services[service], method)) {
        throw new AppError('invalidArgument', `${service}.${method} is not a service method`);
      }
      const value = await Reflect.get(services[service], method)(...parameters);
      sendEvent({ type: 'result', callId, value });
    } catch (error) {
      sendEvent({ type: 'failure', callId, failure: toFailure(error) });
    } finally {
      abortControllers.delete(callId);
    }
  }

  return {
    async receiveRequest(form) {
      const byteFields = await readByteFields(form);
      const abortController = new AbortController();

      function replacePlaceholder(_key: string, value: Placeholder | null): unknown {
        switch (value?.placeholder) {
          case 'bytes':
            return byteFields.get(value.fieldName);
          case 'signal':
            return abortController.signal;
          case 'onProgress':
            return (fraction: number) => sendEvent({ type: 'progress', callId: request.callId, fraction });
          default:
            return value;
        }
      }

      const request: CallRequest = JSON.parse(String(form.get('request')), replacePlaceholder);
      if (request.type === 'abort') {
        abortControllers.get(request.callId)?.abort();
      } else {
        abortControllers.set(request.callId, abortController);
        void runCall(request);
      }
    },
    close: () => abortControllers.forEach((abortController) => abortController.abort()),
  };
}
