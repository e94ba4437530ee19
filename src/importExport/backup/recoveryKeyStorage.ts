import type { Services } from '@/services/Services';

import {
  formatRecoveryCode,
  parseRecoveryCode,
  RECOVERY_KEY_BYTES,
  type RecoveryKey,
} from './recoveryCode';

/** The code that the user confirmed saving. Only this one encrypts backups. */
const CONFIRMED_CODE_KEY = 'recoveryCode';
/** Kept so that a user who copies the code, leaves and returns sees the same code. */
const PENDING_CODE_KEY = 'pendingRecoveryCode';

async function loadKey(services: Services, storageKey: string): Promise<RecoveryKey | undefined> {
  const result = parseRecoveryCode((await services.secureStorage.getValue(storageKey)) ?? '');
  return 'recoveryKey' in result ? result.recoveryKey : undefined;
}

export function loadConfirmedRecoveryKey(services: Services): Promise<RecoveryKey | undefined> {
  return loadKey(services, CONFIRMED_CODE_KEY);
}

/** Returns the key that awaits the user's confirmation, generating it on the first call. */
export async function preparePendingRecoveryKey(services: Services): Promise<RecoveryKey> {
  const storedKey = await loadKey(services, PENDING_CODE_KEY);
  if (storedKey) return storedKey;
  const recoveryKey = services.cipher.getRandomBytes(RECOVERY_KEY_BYTES);
  await services.secureStorage.setValue(PENDING_CODE_KEY, formatRecoveryCode(recoveryKey));
  return recoveryKey;
}

export async function confirmRecoveryKey(
  { secureStorage }: Services,
  recoveryKey: RecoveryKey,
): Promise<void> {
  await secureStorage.setValue(CONFIRMED_CODE_KEY, formatRecoveryCode(recoveryKey));
  await secureStorage.removeValue(PENDING_CODE_KEY);
}

export async function deleteRecoveryKeys({ secureStorage }: Services): Promise<void> {
  await secureStorage.removeValue(CONFIRMED_CODE_KEY);
  await secureStorage.removeValue(PENDING_CODE_KEY);
}
