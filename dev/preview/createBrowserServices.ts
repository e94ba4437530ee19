import { createDeviceClock } from '@/services/clock/createDeviceClock';
import { createDeviceIdGenerator } from '@/services/idGenerator/createDeviceIdGenerator';
import { createDeviceIdleScheduler } from '@/services/idleScheduler/createDeviceIdleScheduler';
import { createFakeClock } from '@dev/fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { createFakeStorage } from '@dev/fakes/createFakeStorage';

import { createBrowserFileExchange } from './createBrowserFileExchange';
import { createBrowserPdfPrinter } from './createBrowserPdfPrinter';
import { createBrowserPhotoFiles } from './createBrowserPhotoFiles';
import { createBrowserStorage } from './createBrowserStorage';

/** Fakes whose records and files survive a reload. The `now` URL parameter sets the clock. */
export function createBrowserServices(): FakeServices {
  const clock = createFakeClock(createDeviceClock());
  const now = new URLSearchParams(location.search).get('now');
  if (now) clock.setNow(Date.parse(now));

  const fakes = createFakeServices(clock);
  return {
    ...fakes,
    idleScheduler: { ...fakes.idleScheduler, ...createDeviceIdleScheduler() },
    idGenerator: createDeviceIdGenerator(),
    storage: createFakeStorage(createBrowserStorage('stipple-records')),
    snapshotStorage: createFakeStorage(createBrowserStorage('stipple-snapshot')),
    photoFiles: createBrowserPhotoFiles(clock),
    fileExchange: createBrowserFileExchange(fakes.fileExchange),
    pdfPrinter: createBrowserPdfPrinter(fakes.pdfPrinter),
  };
}
