import { createDeviceAppLifecycle } from './appLifecycle/createDeviceAppLifecycle';
import { createDeviceBackupExclusion } from './backupExclusion/createDeviceBackupExclusion';
import { createDeviceCalendar } from './calendar/createDeviceCalendar';
import { createDeviceCamera } from './camera/createDeviceCamera';
import { createDeviceCipher } from './cipher/createDeviceCipher';
import { createDeviceClipboard } from './clipboard/createDeviceClipboard';
import { createDeviceClock } from './clock/createDeviceClock';
import { createDeviceDatePicker } from './datePicker/createDeviceDatePicker';
import { createDeviceDeviceAuthentication } from './deviceAuthentication/createDeviceDeviceAuthentication';
import { createDeviceEntitlementService } from './entitlement/createDeviceEntitlementService';
import { createDeviceFileExchange } from './fileExchange/createDeviceFileExchange';
import { createDeviceHealth } from './health/createDeviceHealth';
import { createDeviceIdGenerator } from './idGenerator/createDeviceIdGenerator';
import { createDeviceIdleScheduler } from './idleScheduler/createDeviceIdleScheduler';
import { createDeviceSnapshotStorage } from './keyValueStorage/createDeviceSnapshotStorage';
import { createDeviceStorage } from './keyValueStorage/createDeviceStorage';
import { createDeviceLocale } from './locale/createDeviceLocale';
import { createDeviceNativeAppearance } from './nativeAppearance/createDeviceNativeAppearance';
import { createDeviceNetwork } from './network/createDeviceNetwork';
import { createDeviceNotifier } from './notifier/createDeviceNotifier';
import { createDevicePdfPrinter } from './pdfPrinter/createDevicePdfPrinter';
import { createDevicePhotoFiles } from './photoFiles/createDevicePhotoFiles';
import { createDevicePhotoLibrary } from './photoLibrary/createDevicePhotoLibrary';
import { createDeviceScreenPrivacy } from './screenPrivacy/createDeviceScreenPrivacy';
import { createDeviceSecureStorage } from './secureStorage/createDeviceSecureStorage';
import { createDeviceSubstanceLookup } from './substanceLookup/createDeviceSubstanceLookup';
import { createDeviceSystemLinks } from './systemLinks/createDeviceSystemLinks';
import type { Services } from './Services';

export function createDeviceServices(): Services {
  return {
    storage: createDeviceStorage(),
    snapshotStorage: createDeviceSnapshotStorage(),
    clock: createDeviceClock(),
    idleScheduler: createDeviceIdleScheduler(),
    idGenerator: createDeviceIdGenerator(),
    locale: createDeviceLocale(),
    appLifecycle: createDeviceAppLifecycle(),
    nativeAppearance: createDeviceNativeAppearance(),
    systemLinks: createDeviceSystemLinks(),
    datePicker: createDeviceDatePicker(),
    notifier: createDeviceNotifier(),
    calendar: createDeviceCalendar(),
    photoFiles: createDevicePhotoFiles(),
    camera: createDeviceCamera(),
    photoLibrary: createDevicePhotoLibrary(),
    entitlement: createDeviceEntitlementService(),
    health: createDeviceHealth(),
    network: createDeviceNetwork(),
    backupExclusion: createDeviceBackupExclusion(),
    substanceLookup: createDeviceSubstanceLookup(),
    fileExchange: createDeviceFileExchange(),
    cipher: createDeviceCipher(),
    secureStorage: createDeviceSecureStorage(),
    deviceAuthentication: createDeviceDeviceAuthentication(),
    screenPrivacy: createDeviceScreenPrivacy(),
    clipboard: createDeviceClipboard(),
    pdfPrinter: createDevicePdfPrinter(),
  };
}
