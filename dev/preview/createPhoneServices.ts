import { createDeviceAppLifecycle } from '@/services/appLifecycle/createDeviceAppLifecycle';
import { createDeviceCamera } from '@/services/camera/createDeviceCamera';
import { createDeviceCipher } from '@/services/cipher/createDeviceCipher';
import { createDeviceClipboard } from '@/services/clipboard/createDeviceClipboard';
import { createDeviceClock } from '@/services/clock/createDeviceClock';
import { createDeviceDatePicker } from '@/services/datePicker/createDeviceDatePicker';
import { createDeviceFileExchange } from '@/services/fileExchange/createDeviceFileExchange';
import { createDeviceIdGenerator } from '@/services/idGenerator/createDeviceIdGenerator';
import { createDeviceIdleScheduler } from '@/services/idleScheduler/createDeviceIdleScheduler';
import { createDeviceSnapshotStorage } from '@/services/keyValueStorage/createDeviceSnapshotStorage';
import { createDeviceStorage } from '@/services/keyValueStorage/createDeviceStorage';
import { createDeviceLocale } from '@/services/locale/createDeviceLocale';
import { createDeviceNativeAppearance } from '@/services/nativeAppearance/createDeviceNativeAppearance';
import { createDevicePdfPrinter } from '@/services/pdfPrinter/createDevicePdfPrinter';
import { createDevicePhotoFiles } from '@/services/photoFiles/createDevicePhotoFiles';
import { createDevicePhotoLibrary } from '@/services/photoLibrary/createDevicePhotoLibrary';
import { createDeviceSecureStorage } from '@/services/secureStorage/createDeviceSecureStorage';
import type { Services } from '@/services/Services';
import { createDeviceSystemLinks } from '@/services/systemLinks/createDeviceSystemLinks';
import { createFakeClock } from '@dev/fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { createFakeStorage } from '@dev/fakes/createFakeStorage';

/** Uses the phone's own files, camera and pickers, and fakes for billing, health and reminders. */
export function createPhoneServices(): { fakes: FakeServices; services: Services } {
  const fakes = {
    ...createFakeServices(createFakeClock(createDeviceClock())),
    storage: createFakeStorage(createDeviceStorage()),
    snapshotStorage: createFakeStorage(createDeviceSnapshotStorage()),
  };
  const services = {
    ...fakes,
    idleScheduler: createDeviceIdleScheduler(),
    idGenerator: createDeviceIdGenerator(),
    locale: createDeviceLocale(),
    appLifecycle: createDeviceAppLifecycle(),
    nativeAppearance: createDeviceNativeAppearance(),
    systemLinks: createDeviceSystemLinks(),
    datePicker: createDeviceDatePicker(),
    photoFiles: createDevicePhotoFiles(),
    camera: createDeviceCamera(),
    photoLibrary: createDevicePhotoLibrary(),
    fileExchange: createDeviceFileExchange(),
    cipher: createDeviceCipher(),
    secureStorage: createDeviceSecureStorage(),
    clipboard: createDeviceClipboard(),
    pdfPrinter: createDevicePdfPrinter(),
  };
  return { fakes, services };
}
