import type { Product } from '@/domain/records/product';
import { clearProductFromSteps } from '@/domain/schedule/routineEdits';

import type { AppContext } from './AppContext';
import { SESSIONS_BY_PRODUCT } from './sessionIndexes';

export function saveProduct({ store }: AppContext, product: Product): Promise<void> {
  return store.commit(() => ({ products: { put: [product] } }));
}

/** The product's sessions and steps stay, with its name and without their `productId`. */
export function deleteProduct({ store }: AppContext, productId: string): Promise<void> {
  return store.commit((tables) => {
    const product = tables.products.getById(productId);
    if (!product) return {};
    const sessions = tables.sessions.getGroup(SESSIONS_BY_PRODUCT, productId);
    return {
      products: { remove: [productId] },
      sessions: { put: sessions.map((session) => ({ ...session, productId: undefined })) },
      ...clearProductFromSteps(tables.routines.records, product),
    };
  });
}
