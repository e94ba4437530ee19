import type {
  AuthenticationResult,
  DeviceAuthentication,
} from '@/services/deviceAuthentication/DeviceAuthentication';

interface FakeDeviceAuthentication extends DeviceAuthentication {
  getResult(): AuthenticationResult;
  /** Sets the outcome of every later prompt. */
  setResult(result: AuthenticationResult): void;
  getPromptCount(): number;
}

export function createFakeDeviceAuthentication(): FakeDeviceAuthentication {
  let nextResult: AuthenticationResult = 'authenticated';
  let promptCount = 0;
  return {
    async authenticate() {
      promptCount += 1;
      return nextResult;
    },
    getResult: () => nextResult,
    setResult(result) {
      nextResult = result;
    },
    getPromptCount: () => promptCount,
  };
}
