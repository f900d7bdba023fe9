export interface Device {
  /** The hardware model, such as "iPhone 15 Pro". */
  modelName: string;
  appVersion: string;
}
