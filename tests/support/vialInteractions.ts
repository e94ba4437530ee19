import { openTab, press, typeText } from './interactions';

/** Opens the editor and types 5 mg of BPC-157 in 2 mL, without saving. */
export async function enterNewVial(): Promise<void> {
  await openTab('Vials');
  await press('Add vial');
  await typeText('Product name', 'BPC-157');
  await typeText('Amount', '5');
  await typeText('Diluent', '2');
}

export async function openVial(name: RegExp): Promise<void> {
  await openTab('Vials');
  await press(name);
}
