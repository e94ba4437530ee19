import type { VialContents } from '@/domain/records/vial';

/** 5 mg of each component in 2 mL. */
export const BLEND_CONTENTS: VialContents = {
  amount: 10,
  amountUnit: 'mg',
  volumeMl: 2,
  components: [
    { substance: 'BPC-157', amount: 5 },
    { substance: 'TB-500', amount: 5 },
  ],
};
