import { createStore } from 'zustand/vanilla';

import type { Dataset } from '@/domain/records/collections';
import type { Services } from '@/services/Services';
import { loadGeneration } from '@/storage/loadGeneration';
import { Repository } from '@/storage/Repository';

import type { FakeServices } from './fakes/createFakeServices';
import { createFakeStorage } from './fakes/createFakeStorage';
import { createSampleDataset } from './sampleData/createSampleDataset';
import { writeSamplePhotoFiles } from './sampleData/createSamplePhotos';
import { SAMPLES, type SampleName } from './sampleData/samples';
import { seedRecords } from './sampleData/seedRecords';

interface Launch {
  index: number;
  services: Services & Pick<FakeServices, 'storage' | 'snapshotStorage'>;
}

/** What the development panel and the browser tests can do to the running app. */
export class DevelopmentControls {
  /** `launch` is undefined while the app is stopped. */
  readonly store = createStore<{ launch?: Launch }>(() => ({}));
  private launchCount = 0;

  /** `services` is `fakes` with the members that this platform replaces. */
  constructor(
    readonly fakes: FakeServices,
    readonly services: Services,
  ) {}

  /** Stops the app as process termination does, runs `prepare`, and launches the app again. */
  async restartApp(prepare?: () => Promise<void>): Promise<void> {
    const { launch } = this.store.getState();
    launch?.services.storage.setFailure('write');
    launch?.services.snapshotStorage.setFailure('write');
    this.store.setState({ launch: undefined });
    await prepare?.();
    const services = {
      ...this.services,
      storage: createFakeStorage(this.services.storage),
      snapshotStorage: createFakeStorage(this.services.snapshotStorage),
    };
    this.store.setState({ launch: { index: ++this.launchCount, services } });
  }

  loadRecords(records: Partial<Dataset>): Promise<void> {
    return this.restartApp(async () => {
      await this.clearStoredData();
      this.fakes.entitlement.setAccount('subscribed');
      await writeSamplePhotoFiles(this.services.photoFiles, records.sessions ?? []);
      await seedRecords(this.services, records);
    });
  }

  loadSample(name: SampleName): Promise<void> {
    return this.loadRecords(
      createSampleDataset({ ...SAMPLES[name], now: this.fakes.clock.getNow() }),
    );
  }

  resetToFreshInstall(): Promise<void> {
    return this.restartApp(async () => {
      await this.clearStoredData();
      this.fakes.entitlement.setAccount('new');
    });
  }

  /** Overwrites one partition of sessions with invalid JSON. */
  async corruptSessions(): Promise<void> {
    const { storage } = this.fakes;
    const key = (await storage.getKeys()).find((candidate) => candidate.includes('.sessions.'));
    await this.restartApp(async () =>
      key === undefined ? undefined : storage.setValue(key, '[{"id":'),
    );
  }

  async readStoredRecords(): Promise<Dataset> {
    const { storage, idGenerator } = this.services;
    return new Repository(storage, idGenerator, await loadGeneration(this.services)).getDataset();
  }

  private async clearStoredData(): Promise<void> {
    const { photoFiles } = this.services;
    await this.fakes.storage.clear();
    await this.fakes.snapshotStorage.clear();
    await Promise.all(
      (await photoFiles.listFileNames()).map((name) => photoFiles.deletePhoto(name)),
    );
  }
}

declare global {
  var stipple: DevelopmentControls;
}
