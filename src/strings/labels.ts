import type { Area } from '@/domain/records/fields';
import type { PhotoKind } from '@/domain/records/photo';
import type { Route } from '@/domain/records/session';
import type { Appearance } from '@/domain/records/settings';
import type { SiteView } from '@/domain/records/sitePoint';
import type { TreatmentCategory } from '@/domain/records/treatmentType';
import type { VialKind } from '@/domain/records/vial';

export const AREA_LABELS: Record<Area, string> = {
  face: 'Face',
  neck: 'Neck',
  body: 'Body',
  systemic: 'Systemic',
};

export const CATEGORY_LABELS: Record<TreatmentCategory, string> = {
  injectable: 'Injectable',
  filler: 'Filler',
  booster: 'Skin booster',
  microneedling: 'Microneedling',
  peptide: 'Peptide',
  glp1: 'GLP-1',
  trt: 'TRT',
  red_light: 'Red light',
  peel: 'Peel',
  facial: 'Facial',
  topical: 'Topical',
  supplement: 'Supplement',
  other: 'Other',
};

export const ROUTE_LABELS: Record<Route, string> = {
  subcutaneous: 'Subcutaneous',
  intramuscular: 'Intramuscular',
  intradermal: 'Intradermal',
};

export const VIAL_KIND_LABELS: Record<VialKind, string> = {
  powder: 'Powder',
  premixed: 'Premixed',
  volume: 'By volume',
};

export const SITE_VIEW_LABELS: Record<SiteView, string> = {
  face: 'Face',
  body_front: 'Body front',
  body_back: 'Body back',
};

export const PHOTO_KIND_LABELS: Record<PhotoKind, string> = {
  before: 'Before',
  after: 'After',
  checkin: 'Check-in',
};

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

/** Indexed by `getWeekday`: 0 is Sunday. */
export const WEEKDAY_LABELS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;
