import type { AppLifecycle } from './appLifecycle/AppLifecycle';
import type { BackupExclusion } from './backupExclusion/BackupExclusion';
import type { Calendar } from './calendar/Calendar';
import type { Camera } from './camera/Camera';
import type { Cipher } from './cipher/Cipher';
import type { Clipboard } from './clipboard/Clipboard';
import type { Clock } from './clock/Clock';
import type { DatePicker } from './datePicker/DatePicker';
import type { DeviceAuthentication } from './deviceAuthentication/DeviceAuthentication';
import type { EntitlementService } from './entitlement/EntitlementService';
import type { FileExchange } from './fileExchange/FileExchange';
import type { Health } from './health/Health';
import type { IdGenerator } from './idGenerator/IdGenerator';
import type { IdleScheduler } from './idleScheduler/IdleScheduler';
import type { KeyValueStorage } from './keyValueStorage/KeyValueStorage';
import type { Locale } from './locale/Locale';
import type { NativeAppearance } from './nativeAppearance/NativeAppearance';
import type { Network } from './network/Network';
import type { Notifier } from './notifier/Notifier';
import type { PdfPrinter } from './pdfPrinter/PdfPrinter';
import type { PhotoFiles } from './photoFiles/PhotoFiles';
import type { PhotoLibrary } from './photoLibrary/PhotoLibrary';
import type { ScreenPrivacy } from './screenPrivacy/ScreenPrivacy';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { SubstanceLookup } from './substanceLookup/SubstanceLookup';
import type { SystemLinks } from './systemLinks/SystemLinks';

/** Everything that depends on the device. The entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  /** A file-backed copy of `storage` that recovery reads. */
  snapshotStorage: KeyValueStorage;
  clock: Clock;
  idleScheduler: IdleScheduler;
  idGenerator: IdGenerator;
  locale: Locale;
  appLifecycle: AppLifecycle;
  nativeAppearance: NativeAppearance;
  systemLinks: SystemLinks;
  datePicker: DatePicker;
  notifier: Notifier;
  calendar: Calendar;
  photoFiles: PhotoFiles;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  entitlement: EntitlementService;
  health: Health;
  network: Network;
  backupExclusion: BackupExclusion;
  substanceLookup: SubstanceLookup;
  fileExchange: FileExchange;
  cipher: Cipher;
  secureStorage: SecureStorage;
  deviceAuthentication: DeviceAuthentication;
  screenPrivacy: ScreenPrivacy;
  clipboard: Clipboard;
  pdfPrinter: PdfPrinter;
}
