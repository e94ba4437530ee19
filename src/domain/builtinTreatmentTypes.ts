import type { TreatmentCategory, TreatmentType } from './records/treatmentType';

const DEFAULT_INTERVAL_DAYS: Partial<Record<TreatmentCategory, number>> = {
  injectable: 14,
  filler: 14,
  booster: 14,
  microneedling: 28,
  peptide: 7,
  glp1: 7,
  trt: 7,
};

export function getCategoryDefaults(
  category: TreatmentCategory,
): Pick<TreatmentType, 'minIntervalDays' | 'usesSiteMap'> {
  const minIntervalDays = DEFAULT_INTERVAL_DAYS[category] ?? 0;
  return { minIntervalDays, usesSiteMap: minIntervalDays > 0 };
}

function createBuiltinType(
  serial: number,
  category: TreatmentCategory,
  name: string,
): TreatmentType {
  const id = `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
  return { id, name, category, builtin: true, ...getCategoryDefaults(category) };
}

/** Stored sessions reference these IDs, so a serial number must never change. */
export const BUILTIN_TYPES = {
  muscleRelaxant: createBuiltinType(1, 'injectable', 'Muscle relaxant'),
  filler: createBuiltinType(2, 'filler', 'Filler'),
  skinBooster: createBuiltinType(3, 'booster', 'Skin booster'),
  microneedling: createBuiltinType(4, 'microneedling', 'Microneedling'),
  peptide: createBuiltinType(5, 'peptide', 'Peptide'),
  glp1: createBuiltinType(6, 'glp1', 'GLP-1'),
  trt: createBuiltinType(7, 'trt', 'TRT'),
  redLight: createBuiltinType(8, 'red_light', 'Red light'),
  peel: createBuiltinType(9, 'peel', 'Peel'),
  facial: createBuiltinType(10, 'facial', 'At-home facial'),
  topical: createBuiltinType(11, 'topical', 'Topical'),
  supplement: createBuiltinType(12, 'supplement', 'Supplement'),
  other: createBuiltinType(13, 'other', 'Other'),
  checkIn: createBuiltinType(14, 'other', 'Check-in'),
};
