import { openTab, press } from './interactions';

/** Opens the form from the Log tab for `treatmentName`, and chooses the vial `vialName` if given. */
export async function openNewSession(treatmentName: string, vialName?: RegExp): Promise<void> {
  await openTab('Log');
  await press('New session');
  await press(treatmentName, 'radio');
  if (!vialName) return;
  await press(/^Vial/);
  await press(vialName, 'radio');
}

export async function openSessionDetail(rowName: RegExp): Promise<void> {
  await openTab('Log');
  await press(rowName);
}
