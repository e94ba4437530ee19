import { toTimestamp } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import type { LocalDate, TimeOfDay } from '@/domain/records/fields';
import { createFakeServices } from '@dev/fakes/createFakeServices';

import { press, typeText } from './interactions';
import { flushAsyncWork, renderApp, type RenderedApp } from './renderApp';

/** Launches on Monday 11 January 2027 at 07:00, before a new step's default time of 08:00. */
export function renderAppBeforeFirstStep(records?: Partial<Dataset>): Promise<RenderedApp> {
  const services = createFakeServices();
  services.clock.setNow(toTimestamp('2027-01-11', '07:00'));
  return renderApp({ records, services });
}

export function setClock(app: RenderedApp, date: LocalDate, timeOfDay: TimeOfDay): Promise<void> {
  return flushAsyncWork(() => app.services.clock.setNow(toTimestamp(date, timeOfDay)));
}

/** From an empty Today, opens the form of the first step of a new routine. */
export async function startRoutine(name: string, treatmentName: string): Promise<void> {
  await press('Add a routine');
  await typeText('Routine name', name);
  await press('Add a step');
  await press(/^Treatment,/);
  await press(treatmentName, 'radio');
}

export async function chooseVial(productName: string): Promise<void> {
  await press(/^Vial,/);
  await press(new RegExp(`^${productName},`), 'radio');
}

export async function chooseRecurrence(label: string): Promise<void> {
  await press(/^Repeat,/);
  await press(new RegExp(`^${label}`), 'radio');
}

export async function finishRoutine(): Promise<void> {
  await press('Add to routine');
  await press('Save routine');
}
