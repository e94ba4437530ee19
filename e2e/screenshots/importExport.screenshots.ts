import type { PreviewApp } from '../support/PreviewApp';
import { test } from '../support/fixtures';

const SPREADSHEET = `Shots and skin,,,,,

Date,Time,What,Dose,Site,Mood
02/03/2026,07:30,Semaglutide,0.5 mg,right thigh,fine
09/03/2026,7:45 AM,semaglutide,0.5mg,left abdomen,
09/03/2026,7:45 AM,semaglutide,0.5mg,left abdomen,
10/03/2026,,Muscle relaxant,18 units,glabella,
11/03/2026,21:00,Night blend,,,
12/03/2026,,Vitamin D,"5,000 IU",,
12/04/2026,,Semaglutide,1-2 mg,,
soon,,Semaglutide,1 mg,,
`;

async function chooseFile(app: PreviewApp, buffer: Buffer): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Choose a CSV file');
  await (await fileChooser).setFiles({ name: 'shots.csv', mimeType: 'text/csv', buffer });
}

test('import', async ({ app, page, capture }) => {
  await app.open({ records: {} });
  await app.press('Settings');
  await app.press(/^Import/);
  await capture('import');
  await app.press('Paste notes');
  await capture('import-notes');
  await app.press('Back');
  await chooseFile(app, Buffer.from('Date,What\n2026-03-02,Crème', 'latin1'));
  await capture('import-error');
  await chooseFile(app, Buffer.from(SPREADSHEET));
  await capture('import-columns');
  await app.press('Mood: Ignored');
  await capture('import-column-choice');
  await app.press('Notes', 'radio');
  await app.press('Continue');
  await page.getByText('New names').waitFor();
  await capture('import-questions');
  await app.press(/^Day first/, 'radio');
  await app.press(/^5000/, 'radio');
  await app.press('Night blend: Choose');
  await capture('import-treatment-type');
  await app.press('Topical', 'radio');
  await app.press('Continue');
  await page.getByText('Ready to import').waitFor();
  await capture('import-preview');
  await app.press(/^Duplicates/, 'radio');
  await capture('import-duplicates');
  await app.press(/^Skipped/, 'radio');
  await capture('import-skipped');
  await app.press('Import 5 records');
  await page.getByText('History imported').waitFor();
  await capture('import-done');
  await app.press('Done');
  await app.press(/^Import/);
  await page.getByText('5 sessions').scrollIntoViewIfNeeded();
  await capture('import-earlier');
});

test('import progress', async ({ app, page, capture }) => {
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `2026-03-02,Semaglutide,${index + 1} mcg`,
  );
  await app.open({ records: {} });
  await app.press('Settings');
  await app.press(/^Import/);
  await chooseFile(app, Buffer.from(['Date,What,Dose', ...rows].join('\n')));
  await app.press('Continue');
  await page.getByText('New names').waitFor();
  await app.press('Continue');
  await page.getByText('Ready to import').waitFor();
  // The first write never settles, so that the progress stays on screen.
  await page.evaluate(() => {
    stipple.fakes.storage.setValue = () => new Promise(() => undefined);
  });
  await app.press('Import 3000 records');
  await page.getByText('50%').waitFor();
  await capture('import-progress');
});

test('export', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await app.press('Settings');
  await app.press(/^Export/);
  await capture('export');
  await app.press('Set up a report');
  await app.press(/^Photos/, 'switch');
  await capture('export-report');
  const popup = page.waitForEvent('popup');
  await app.press(/^Create PDF/);
  const report = await popup;
  await report.getByText('Treatment record').waitFor();
  await report.close();
  await capture('export-ready');
});
