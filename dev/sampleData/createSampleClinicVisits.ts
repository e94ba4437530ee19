import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { addLocalDays, toLocalDate, toTimestamp } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { SessionInput } from '@/domain/session';

type VisitTemplate = Omit<SessionInput, 'occurredAt' | 'area'> & {
  latestDaysAgo: number;
  intervalDays: number;
};

const VISIT_TEMPLATES: VisitTemplate[] = [
  {
    latestDaysAgo: 3,
    intervalDays: 90,
    treatmentTypeId: BUILTIN_TYPES.muscleRelaxant.id,
    dose: 34,
    doseUnit: 'units',
    clinic: 'Skin clinic',
    batch: 'C8841',
    notes: 'Review in two weeks.',
  },
  {
    latestDaysAgo: 20,
    intervalDays: 120,
    treatmentTypeId: BUILTIN_TYPES.skinBooster.id,
    dose: 1,
    doseUnit: 'mL',
    clinic: 'Skin clinic',
    sideEffects: ['Bruising'],
  },
  {
    latestDaysAgo: 41,
    intervalDays: 60,
    treatmentTypeId: BUILTIN_TYPES.microneedling.id,
    doseUnit: 'none',
    needleDepthMm: 0.5,
    durationMinutes: 20,
    notes: 'Red for a day.',
  },
];

export function createSampleClinicVisits(now: Timestamp, dayCount: number): SessionInput[] {
  return VISIT_TEMPLATES.flatMap(({ latestDaysAgo, intervalDays, ...fields }) => {
    const visitCount = Math.max(0, Math.ceil((dayCount - latestDaysAgo) / intervalDays));
    return Array.from({ length: visitCount }, (_, visitIndex) => {
      const date = addLocalDays(toLocalDate(now), -latestDaysAgo - visitIndex * intervalDays);
      return { ...fields, area: 'face' as const, occurredAt: toTimestamp(date, '14:30') };
    });
  });
}
