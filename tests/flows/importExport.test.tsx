import { screen, waitFor } from '@testing-library/react-native';

import { addLocalDays } from '@/domain/localDate';
import { createServicesWithAccount } from '@tests/support/entitlementFixtures';
import { press, typeText } from '@tests/support/interactions';
import { buildSession } from '@tests/support/records';
import { flushAsyncWork, renderApp, type RenderedApp } from '@tests/support/renderApp';
import { readSessions } from '@tests/support/sessionForm';

async function openDataScreen(name: RegExp): Promise<void> {
  await press('Settings');
  await press(name);
}

async function chooseFile(contents: string | Uint8Array): Promise<RenderedApp> {
  const app = await renderApp();
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  app.services.fileExchange.setPickedFile({ name: 'log.csv', bytes });
  await openDataScreen(/^Import/);
  await press('Choose a CSV file');
  return app;
}

describe('import', () => {
  const CSV = 'Date,What,Dose\n2026-05-04,Peptide,1 mg';

  test('the user maps unknown columns and confirms a suggested type', async () => {
    const app = await chooseFile('Jour;Produit;Quantité\n24.05.2026;Ozempic;0,5 mg');
    await press('Produit: Ignored');
    await press('Name', 'radio');
    await press('Quantité: Ignored');
    await press('Dose', 'radio');
    await press('Continue');
    await screen.findByRole('button', { name: 'Ozempic: GLP-1' });
    await press('Continue');
    await press('Import 1 record');
    await screen.findByText('History imported');

    expect(await readSessions(app)).toMatchObject([{ substance: 'Ozempic', dose: 0.5 }]);
  });

  test('an ambiguous date must be answered before the preview', async () => {
    await chooseFile('Date,What\n02/03/2026,Peptide');
    await press('Continue');
    expect(await screen.findByRole('button', { name: '1 left to answer' })).toBeDisabled();
    expect(await screen.findByText('Which date is 02/03/2026?')).toBeOnTheScreen();
    await press('Month first: 3 Feb 2026', 'radio');
    await press('Continue');

    expect(await screen.findByText('3 Feb 2026')).toBeOnTheScreen();
  });

  test('the preview of notes lists a line without a date', async () => {
    await renderApp();
    await openDataScreen(/^Import/);
    await press('Paste notes');
    await typeText('Notes', '4 May 2026 peel\norder needles');
    await press('Continue');
    await press('Skipped · 1', 'radio');

    expect(screen.getByText('No date')).toBeOnTheScreen();
    expect(screen.getByText('Line 2: order needles')).toBeOnTheScreen();
  });

  test('a file that is not UTF-8 gets a message that names the cause', async () => {
    await chooseFile(Uint8Array.of(0xb5, 0x67));
    expect(await screen.findByText('This file isn’t UTF-8 text')).toBeOnTheScreen();
  });

  test('going back from the preview returns to the columns', async () => {
    await chooseFile(CSV);
    await press('Continue');
    await screen.findByText('Ready to import');
    await press('Back');
    expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
  });

  test('a failed write keeps the preview and says so', async () => {
    const app = await chooseFile(CSV);
    await press('Continue');
    jest.spyOn(app.services.storage, 'setValue').mockRejectedValue(new Error('ENOSPC'));
    await press('Import 1 record');

    expect(await screen.findAllByText(/^Nothing was imported/)).not.toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Import 1 record' })).toBeEnabled();
  });

  describe('while a large import is being written', () => {
    /** Returns once the first write has started. It lasts until `finishWrite` is called. */
    async function startImport() {
      const lines = Array.from(
        { length: 1000 },
        (_, index) => `${addLocalDays('2024-01-01', index)},Peptide`,
      );
      const app = await chooseFile(['Date,What', ...lines].join('\n'));
      await press('Continue');
      await screen.findByText('Ready to import');

      const { storage } = app.services;
      const { setValue } = storage;
      let finishWrite = () => {};
      const spy = jest.spyOn(storage, 'setValue').mockImplementationOnce(async (key, value) => {
        await new Promise<void>((resolve) => (finishWrite = resolve));
        await setValue(key, value);
      });
      await press(/^Import 1.?000 records/);
      await waitFor(() => expect(spy).toHaveBeenCalled());
      return { app, finishWrite: () => flushAsyncWork(finishWrite) };
    }

    test('the screen shows its progress', async () => {
      await startImport();

      expect(screen.getByRole('progressbar', { name: 'Importing' })).toHaveAccessibilityValue({
        now: 50,
      });
    });

    test('Cancel returns to the preview and stores nothing', async () => {
      const { app, finishWrite } = await startImport();
      await press('Cancel');
      await finishWrite();

      expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
      expect(await readSessions(app)).toEqual([]);
    });
  });

  test('an import can be undone after a restart', async () => {
    const app = await chooseFile(CSV);
    await press('Continue');
    await press('Import 1 record');
    await screen.findByText('History imported');
    await app.restart();
    await openDataScreen(/^Import/);
    await press('Undo import of 1 session');
    await press('Remove them');

    expect(await readSessions(app)).toEqual([]);
  });
});

describe('export in read-only mode', () => {
  async function openExport() {
    const services = createServicesWithAccount('expired');
    await renderApp({ services, records: { sessions: [buildSession()] } });
    await openDataScreen(/^Export/);
    return services;
  }

  test('the sessions are shared as a CSV file', async () => {
    const { fileExchange } = await openExport();
    await press(/^Sessions/);
    await press('Share');
    expect(fileExchange.getExportedFiles()).toMatchObject([
      { name: 'stipple-sessions-2027-01-11.csv' },
    ]);
  });

  test('the report is saved as a PDF file', async () => {
    const { fileExchange } = await openExport();
    await press('Set up a report');
    await press('Create PDF of 1 session');
    await press('Save to a folder');
    expect(fileExchange.getExportedFiles()).toMatchObject([
      { name: 'stipple-report-2027-01-11.pdf' },
    ]);
  });

  test('leaving the screen deletes the temporary file', async () => {
    const { fileExchange } = await openExport();
    await press(/^Sessions/);
    await screen.findByText('Your file is ready');
    await press('Back');
    await press('Back');
    expect(fileExchange.getTemporaryFileNames()).toEqual([]);
  });

  test('a failed print says so', async () => {
    const { pdfPrinter } = await openExport();
    pdfPrinter.setFailing(true);
    await press('Set up a report');
    await press('Create PDF of 1 session');
    expect(await screen.findByText('Couldn’t create the file')).toBeOnTheScreen();
  });
});
