/** Each single-key write is atomic. Nothing is atomic across keys. */
export interface KeyValueStorage {
  getKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in order, and `null` for an absent key. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  setValue(key: string, value: string): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}
