import type { Timestamp } from '@/domain/records/fields';
import type { Vial } from '@/domain/records/vial';
import type { Runway } from '@/domain/schedule/runway';

import { selectVialRunway } from './runwaySelectors';
import type { Tables } from './tables';

export interface LowVial {
  vial: Vial;
  runway: Runway;
}

/** The vials that need reordering. Only a vial that a step draws from has a runway. */
export function selectLowVials(tables: Tables, now: Timestamp): LowVial[] {
  const vialIds = new Set(
    tables.routines.records.flatMap((routine) => routine.steps.map((step) => step.vialId)),
  );
  return [...vialIds].flatMap((vialId) => {
    const vial = tables.vials.getById(vialId);
    const runway = vial && selectVialRunway(tables, vial, now);
    return vial && runway?.needsReorder ? [{ vial, runway }] : [];
  });
}
