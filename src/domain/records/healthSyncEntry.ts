/** A sample that this device has written to its health app. */
export interface HealthSyncEntry {
  id: string;
  version: number;
}
