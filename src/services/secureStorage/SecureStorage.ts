/** Small secrets in the iOS Keychain or behind the Android Keystore. */
export interface SecureStorage {
  getValue(key: string): Promise<string | undefined>;
  setValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
}
