import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { TreatmentCategory, TreatmentType } from '@/domain/records/treatmentType';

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

export function getTreatmentIcon(type: TreatmentType | undefined): IconName {
  if (type?.id === BUILTIN_TYPES.checkIn.id) return 'camera-outline';
  return CATEGORY_ICONS[type?.category ?? 'other'];
}

export function TreatmentIcon({ type }: { type: TreatmentType | undefined }) {
  return <IconTile name={getTreatmentIcon(type)} />;
}
