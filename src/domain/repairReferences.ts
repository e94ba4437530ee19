import { BUILTIN_TYPES } from './builtinTreatmentTypes';
import type { Dataset } from './records/collections';

/** Makes a partly recovered dataset consistent without dropping a session or a routine. */
export function repairReferences(dataset: Dataset): Dataset {
  const vialIds = new Set(dataset.vials.map(({ id }) => id));
  const productIds = new Set(dataset.products.map(({ id }) => id));
  const clearMissingLinks = <Item extends { vialId?: string; productId?: string }>(
    item: Item,
  ): Item => ({
    ...item,
    vialId: item.vialId && vialIds.has(item.vialId) ? item.vialId : undefined,
    productId: item.productId && productIds.has(item.productId) ? item.productId : undefined,
  });

  const steps = dataset.routines.flatMap((routine) => routine.steps);
  const missingTypeIds = new Set(
    [...dataset.sessions, ...steps].map((item) => item.treatmentTypeId),
  );
  for (const { id } of [...Object.values(BUILTIN_TYPES), ...dataset.treatmentTypes])
    missingTypeIds.delete(id);
  const replacementTypes = [...missingTypeIds].map((id, index) => ({
    ...BUILTIN_TYPES.other,
    id,
    name: `Recovered treatment ${index + 1}`,
    builtin: false,
  }));

  return {
    ...dataset,
    treatmentTypes: [...dataset.treatmentTypes, ...replacementTypes],
    sessions: dataset.sessions.map(clearMissingLinks),
    routines: dataset.routines.map((routine) => ({
      ...routine,
      steps: routine.steps.map(clearMissingLinks),
    })),
  };
}
