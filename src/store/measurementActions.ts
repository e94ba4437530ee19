import { getUtcOffsetMinutes } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { WeightUnit } from '@/domain/records/measurement';

import type { AppContext } from './AppContext';
import { selectSettings } from './settings';

/** An existing `id` replaces that measurement. */
export type MeasurementInput = { id: string; measuredAt: Timestamp; value: number } & (
  { kind: 'weight'; unit: WeightUnit } | { kind: 'custom'; name: string; unit: string }
);

/** The unit of a new weight becomes the unit in which all weights are shown. */
export function saveMeasurement(
  { services, store }: AppContext,
  input: MeasurementInput,
): Promise<void> {
  return store.commit((tables) => {
    const previous = tables.measurements.getById(input.id);
    const settings = selectSettings(tables);
    const measurement = {
      ...input,
      importId: previous?.importId,
      utcOffsetMinutes: previous?.utcOffsetMinutes ?? getUtcOffsetMinutes(input.measuredAt),
      updatedAt: services.clock.getNow(),
    };
    const changesUnit = !previous && input.kind === 'weight' && input.unit !== settings.weightUnit;
    return {
      measurements: { put: [measurement] },
      ...(changesUnit && { settings: { put: [{ ...settings, weightUnit: input.unit }] } }),
    };
  });
}

export function deleteMeasurement({ store }: AppContext, measurementId: string): Promise<void> {
  return store.commit(() => ({ measurements: { remove: [measurementId] } }));
}
