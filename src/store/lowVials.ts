import type { Timestamp } from '@/domain/records/fields';
import type { Vial } from '@/domain/records/vial';
import type { Runway } from '@/domain/schedule/runway';

import { selectNeedsReorder, selectVialRunway } from './runwaySelectors';
import type { Tables } from './tables';

export interface LowVial {
  vial: Vial;
  runway: Runway;
}

/** Only a vial that a step draws from has a runway. */
function selectStepVials(tables: Tables): Vial[] {
  const vialIds = new Set<string | undefined>();
  for (const { steps } of tables.routines.records) {
    for (const { vialId } of steps) vialIds.add(vialId);
  }
  return [...vialIds].flatMap((vialId) => tables.vials.getById(vialId) ?? []);
}

/** The vials that need reordering. */
export function selectLowVials(tables: Tables, now: Timestamp): LowVial[] {
  return selectStepVials(tables).flatMap((vial) => {
    const runway = selectVialRunway(tables, vial, now);
    return runway?.needsReorder ? [{ vial, runway }] : [];
  });
}

/** The IDs of `selectLowVials`, which are cheaper to find than the runways. */
export function selectLowVialIds(tables: Tables, now: Timestamp): string[] {
  return selectStepVials(tables)
    .filter((vial) => selectNeedsReorder(tables, vial, now))
    .map((vial) => vial.id);
}
