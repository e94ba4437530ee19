import type { Services } from '@/services/Services';

import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeBackupExclusion } from './createFakeBackupExclusion';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeCipher } from './createFakeCipher';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeClock } from './createFakeClock';
import { createFakeDeviceAuthentication } from './createFakeDeviceAuthentication';
import { createFakeEntitlementService } from './createFakeEntitlementService';
import { createFakeFileExchange } from './createFakeFileExchange';
import { createFakeHealth } from './createFakeHealth';
import { createFakeIdGenerator } from './createFakeIdGenerator';
import { createFakeIdleScheduler } from './createFakeIdleScheduler';
import { createFakeLocale } from './createFakeLocale';
import { createFakeNativeAppearance } from './createFakeNativeAppearance';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakePdfPrinter } from './createFakePdfPrinter';
import { createFakePhotoFiles } from './createFakePhotoFiles';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakeScreenPrivacy } from './createFakeScreenPrivacy';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeStorage } from './createFakeStorage';
import { createFakeSubstanceLookup } from './createFakeSubstanceLookup';
import { createFakeSystemLinks } from './createFakeSystemLinks';

/** The fakes that draw nothing. They do not import React Native, so they also run in plain Node. */
export function createHeadlessFakes(clock = createFakeClock()) {
  return {
    storage: createFakeStorage(),
    snapshotStorage: createFakeStorage(),
    clock,
    idleScheduler: createFakeIdleScheduler(),
    idGenerator: createFakeIdGenerator(),
    locale: createFakeLocale(),
    appLifecycle: createFakeAppLifecycle(),
    nativeAppearance: createFakeNativeAppearance(),
    systemLinks: createFakeSystemLinks(),
    notifier: createFakeNotifier(),
    calendar: createFakeCalendar(),
    photoFiles: createFakePhotoFiles(clock),
    photoLibrary: createFakePhotoLibrary(),
    entitlement: createFakeEntitlementService(clock),
    health: createFakeHealth(),
    network: createFakeNetwork(),
    backupExclusion: createFakeBackupExclusion(),
    substanceLookup: createFakeSubstanceLookup(),
    fileExchange: createFakeFileExchange(),
    cipher: createFakeCipher(),
    secureStorage: createFakeSecureStorage(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    screenPrivacy: createFakeScreenPrivacy(),
    clipboard: createFakeClipboard(),
    pdfPrinter: createFakePdfPrinter(),
  } satisfies Omit<Services, 'camera' | 'datePicker'>;
}
