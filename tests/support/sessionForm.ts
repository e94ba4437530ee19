import { openTab, press } from './interactions';
import type { RenderedApp } from './renderApp';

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

export async function readSessions(app: RenderedApp) {
  return (await app.readStoredTables()).sessions.records;
}

/** Submits the open form and returns the latest stored session. */
export async function saveSession(app: RenderedApp) {
  await press('Save session');
  return (await readSessions(app)).at(-1);
}
