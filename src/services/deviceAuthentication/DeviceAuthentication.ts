/** `unavailable` means that the phone has no passcode, so nobody can be authenticated. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  /** Prompts for biometrics, with the device passcode as the fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
