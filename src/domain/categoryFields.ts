import type { AmountUnit, Area } from './records/fields';
import type { TreatmentCategory } from './records/treatmentType';

export type SessionField =
  'vial' | 'product' | 'dose' | 'substance' | 'duration' | 'needleDepth' | 'route';

interface CategoryFields {
  /** The optional fields that a session of this category asks for. */
  fields: readonly SessionField[];
  defaultArea: Area;
  /** Without it, the default unit from Settings applies. */
  defaultUnit?: AmountUnit;
}

const INJECTION_FIELDS: readonly SessionField[] = ['vial', 'dose', 'substance'];
const PROTOCOL: CategoryFields = { fields: [...INJECTION_FIELDS, 'route'], defaultArea: 'body' };
const TIMED_TREATMENT: CategoryFields = { fields: ['product', 'duration'], defaultArea: 'face' };

export const CATEGORY_FIELDS: Record<TreatmentCategory, CategoryFields> = {
  injectable: { fields: INJECTION_FIELDS, defaultArea: 'face', defaultUnit: 'units' },
  filler: { fields: INJECTION_FIELDS, defaultArea: 'face', defaultUnit: 'mL' },
  booster: { fields: [...INJECTION_FIELDS, 'needleDepth'], defaultArea: 'face', defaultUnit: 'mL' },
  microneedling: {
    fields: ['vial', 'product', 'duration', 'needleDepth'],
    defaultArea: 'face',
    defaultUnit: 'mL',
  },
  peptide: PROTOCOL,
  glp1: PROTOCOL,
  trt: PROTOCOL,
  red_light: TIMED_TREATMENT,
  peel: TIMED_TREATMENT,
  facial: TIMED_TREATMENT,
  topical: { fields: ['product'], defaultArea: 'face' },
  supplement: { fields: ['product', 'dose'], defaultArea: 'systemic' },
  other: { fields: ['vial', 'product', 'dose', 'duration'], defaultArea: 'body' },
};
