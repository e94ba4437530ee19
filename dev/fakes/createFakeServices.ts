import type { Services } from '@/services/Services';

import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeDatePicker } from './createFakeDatePicker';
import { createHeadlessFakes } from './createHeadlessFakes';

export function createFakeServices(clock = createFakeClock()) {
  return {
    ...createHeadlessFakes(clock),
    camera: createFakeCamera(),
    datePicker: createFakeDatePicker(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
