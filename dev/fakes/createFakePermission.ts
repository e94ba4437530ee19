import type { PermissionState } from '@/domain/records/deviceState';

export interface PermissionControls {
  getPermissionState(): PermissionState;
  setPermission(permission: PermissionState): void;
  /** The user's answer to the next permission dialog. */
  setPermissionAnswer(answer: 'granted' | 'denied'): void;
}

export function createFakePermission(initialPermission: PermissionState) {
  let permission = initialPermission;
  let answer: PermissionState = 'granted';

  return {
    getPermissionState: () => permission,
    setPermission(value: PermissionState) {
      permission = value;
    },
    setPermissionAnswer(value: 'granted' | 'denied') {
      answer = value;
    },
    async requestPermission() {
      if (permission === 'undetermined') permission = answer;
      return permission;
    },
  };
}
