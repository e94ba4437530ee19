import type { TreatmentCategory } from '@/domain/records/treatmentType';

import type { IconName } from './ui/Icon';
import { IconTile } from './ui/IconTile';

export const CATEGORY_ICONS: Record<TreatmentCategory, IconName> = {
  injectable: 'syringe',
  filler: 'syringe',
  booster: 'syringe',
  microneedling: 'keypad-outline',
  peptide: 'syringe',
  glp1: 'syringe',
  trt: 'syringe',
  red_light: 'sunny-outline',
  peel: 'layers-outline',
  facial: 'sparkles-outline',
  topical: 'water-outline',
  supplement: 'nutrition-outline',
  other: 'medkit-outline',
};

export function TreatmentIcon({ category = 'other' }: { category: TreatmentCategory | undefined }) {
  return <IconTile name={CATEGORY_ICONS[category]} />;
}
