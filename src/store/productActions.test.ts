import { createTestContext } from '@tests/support/createTestContext';
import { buildSession } from '@tests/support/records';

import { deleteProduct } from './productActions';

test('deleteProduct keeps every field of its sessions but productId', async () => {
  const session = buildSession({ productId: 'serum' });
  const products = [{ id: 'serum', name: 'Serum', category: 'Serum' }];
  const context = await createTestContext({ products, sessions: [session] });
  await deleteProduct(context, 'serum');
  expect(context.store.getState().sessions.records).toEqual([{ ...session, productId: undefined }]);
});
