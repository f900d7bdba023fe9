/** The interface of both native bindings: the TurboModule and the Node-API addon. */
export interface EngineBinding {
  /** Resolves with the JSON text of `{ result }` or `{ error }`. `id` identifies the call to `cancelCommand`. */
  executeCommand(
    id: number,
    name: string,
    numbers: Record<string, number[]>,
    strings: Record<string, string[]>,
    onProgress: (fraction: number) => void,
  ): Promise<string>;
  cancelCommand(id: number): void;
}
