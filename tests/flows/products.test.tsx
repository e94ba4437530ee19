import { screen } from '@testing-library/react-native';
import { openTab, press, typeText } from '@tests/support/interactions';
import { buildSession } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

async function openProducts() {
  await openTab('Vials');
  await press('Products', 'radio');
}

test('a new product appears in the list', async () => {
  await renderApp();
  await openProducts();
  await press('Add product');
  await typeText('Name', 'Retinol 0.3%');
  await typeText('Brand', 'Acme');
  await press('Serum', 'radio');
  await press('Save product');
  expect(screen.getByText('Acme · Serum')).toBeOnTheScreen();
});

test('a product needs a name', async () => {
  await renderApp();
  await openProducts();
  await press('Add product');
  await press('Save product');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('deleting a product keeps its name on its sessions', async () => {
  const products = [{ id: 'product-1', name: 'Retinol', category: 'Serum' }];
  const sessions = [buildSession({ productId: 'product-1', productName: 'Retinol' })];
  const app = await renderApp({ records: { products, sessions } });
  await openProducts();
  await press(/Retinol/);
  await press('Delete product');
  await press('Delete');
  const [session] = (await app.readStoredTables()).sessions.records;
  expect([session?.productName, session?.productId]).toEqual(['Retinol', undefined]);
});
