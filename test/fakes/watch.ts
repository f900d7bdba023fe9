import {
  displayStateSchema,
  PHONE_UNAVAILABLE_STATE,
  REFRESH_INTERVAL_MS,
  STATE_TIMEOUT_MS,
  type DisplayState,
  type WatchRequest,
} from '../../src/domain/watch/messages';
import type { Unsubscribe } from '../../src/services/task';
import type { WatchConnection } from '../../src/services/watchConnection';

/** Both ends of the channel: the phone's `WatchConnection`, and a watch that behaves like `targets/watch`. */
export interface FakeWatch extends WatchConnection {
  /** Every state that the watch has received, oldest first. */
  receivedStates: DisplayState[];
  getDisplayState(): DisplayState;
  addDisplayListener(listener: () => void): Unsubscribe;
  /** Sends a request with a new id and the current time, unless `overrides` replaces them. */
  sendRequest(command: WatchRequest['command'], overrides?: Partial<WatchRequest>): void;
  /** Starts the refresh timer of a watch app in the foreground; the returned function stops it. */
  openApp(): Unsubscribe;
}

export function createFakeWatch(): FakeWatch {
  const phoneListeners = new Set<(message: string) => void>();
  const displayListeners = new Set<() => void>();
  const receivedStates: DisplayState[] = [];
  let displayState = PHONE_UNAVAILABLE_STATE;
  let receivedAtMs = 0;
  let requestCount = 0;

  function showState(state: DisplayState): void {
    displayState = state;
    displayListeners.forEach((listener) => listener());
  }

  function sendRequest(command: WatchRequest['command'], overrides: Partial<WatchRequest> = {}): void {
    requestCount += 1;
    const request: WatchRequest = {
      command,
      id: `request-${requestCount}`,
      sentAtMs: Date.now(),
      ...overrides,
    };
    phoneListeners.forEach((listener) => listener(JSON.stringify(request)));
  }

  function refreshState(): void {
    if (Date.now() - receivedAtMs > STATE_TIMEOUT_MS) {
      showState(PHONE_UNAVAILABLE_STATE);
    }
    sendRequest('refresh');
  }

  return {
    receivedStates,
    sendRequest,
    getDisplayState: () => displayState,
    sendMessage(message) {
      const state = displayStateSchema.parse(JSON.parse(message));
      receivedStates.push(state);
      receivedAtMs = Date.now();
      showState(state);
    },
    addListener(listener) {
      phoneListeners.add(listener);
      return () => phoneListeners.delete(listener);
    },
    addDisplayListener(listener) {
      displayListeners.add(listener);
      return () => displayListeners.delete(listener);
    },
    openApp() {
      refreshState();
      const timer = setInterval(refreshState, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
