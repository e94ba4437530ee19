import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { Product } from '@/domain/records/product';
import type { Session } from '@/domain/records/session';
import type { SessionInput } from '@/domain/session';

import { buildSession } from './records';

export const ZINC_PRODUCT: Product = {
  id: 'product-zinc',
  name: 'Zinc',
  category: 'Supplement',
  nutrient: 'zinc',
};

/** By default, 15 mg of `ZINC_PRODUCT`. */
export function buildZincSession(overrides: Partial<SessionInput> = {}): Session {
  return buildSession({
    treatmentTypeId: BUILTIN_TYPES.supplement.id,
    area: 'systemic',
    productId: ZINC_PRODUCT.id,
    productName: ZINC_PRODUCT.name,
    dose: 15,
    ...overrides,
  });
}
