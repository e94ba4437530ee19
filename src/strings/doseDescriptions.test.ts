import { createFakeLocale } from '@dev/fakes/createFakeLocale';

import { createFormatter } from './createFormatter';
import { describeDraw } from './doseDescriptions';

const formatter = createFormatter(createFakeLocale().getPreferences());

test.each([
  [0.1, 10, 0.1, '0.10 mL · 10 syringe units'],
  [0.01, 1, 0.01, '0.01 mL · 1 syringe unit'],
  [0.18, 18, 0.175, '0.18 mL (exact 0.175 mL) · 18 syringe units'],
])(
  'a draw of %d mL (%d marks, exactly %d mL) reads "%s"',
  (volumeMl, syringeUnits, exactVolumeMl, expectedText) => {
    expect(describeDraw({ volumeMl, syringeUnits, exactVolumeMl }, formatter)).toBe(expectedText);
  },
);
