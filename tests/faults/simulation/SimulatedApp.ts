import { loadRecords, recoverRecords } from '@/store/loadRecords';
import { toDataset } from '@/store/tables';
import { createReconcilers } from '@/sync/createReconcilers';
import { startReconcilers, type ReconcilerRunner } from '@/sync/startReconcilers';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { loadContext, type TestContext } from '@tests/support/createTestContext';

import { createFaultInjector, type Fault, type FaultInjector } from '../createFaultInjector';
import { serializeRecords } from '../readState';

interface AppProcess {
  context: TestContext;
  injector: FaultInjector;
  runner: ReconcilerRunner;
}

async function startProcess(services: FakeServices): Promise<AppProcess> {
  const injector = createFaultInjector(services);
  const context = await loadContext(injector.services);
  const runner = startReconcilers(context, createReconcilers());
  await runner.waitUntilIdle();
  return { context, injector, runner };
}

function serializeStore({ store }: TestContext): string {
  return JSON.stringify(Object.entries(serializeRecords(toDataset(store.getState()))).sort());
}

/** The app without its screens: the real store and reconcilers, on the fakes of one phone. */
export class SimulatedApp {
  private constructor(
    readonly services: FakeServices,
    private process: AppProcess,
  ) {}

  static async launch(services: FakeServices): Promise<SimulatedApp> {
    return new SimulatedApp(services, await startProcess(services));
  }

  get context(): TestContext {
    return this.process.context;
  }

  waitUntilIdle(): Promise<void> {
    return this.process.runner.waitUntilIdle();
  }

  stop(): void {
    this.process.runner.stop();
  }

  async restart(): Promise<void> {
    this.stop();
    this.process = await startProcess(this.services);
  }

  /** Leaves the app, applies `change` to the phone, and returns. */
  async resumeAfter(change: () => void = () => undefined): Promise<void> {
    await this.context.store.cleanUpStorage();
    await this.context.store.refreshSnapshot();
    change();
    this.services.appLifecycle.setState('active');
    await this.waitUntilIdle();
  }

  async loseStorageAndRecover(): Promise<void> {
    await this.resumeAfter();
    await this.context.store.refreshSnapshot();
    this.stop();
    await this.services.storage.clear();
    const result = await loadRecords(this.services);
    if (result.status !== 'failed') throw new Error(`loadRecords returned status ${result.status}`);
    await recoverRecords(this.services, result.recoveryPlan);
    await this.restart();
  }

  /**
   * Runs `action` and the reconcilers under `fault`, then opens the app again without it. Returns
   * whether the action took effect, which after a termination only the storage can tell.
   */
  async runWithFault(action: () => Promise<unknown>, fault: Fault): Promise<boolean> {
    const { injector, context } = this.process;
    const initialRecords = serializeStore(context);
    injector.setFault(fault);
    const outcome = await injector.getOutcome(action());
    if (outcome !== 'terminated') await injector.getOutcome(this.waitUntilIdle());

    if (fault.kind !== 'termination') {
      injector.setFault();
      await this.resumeAfter();
      return outcome === 'resolved';
    }
    this.stop();
    const hasChanged = serializeStore(await loadContext(this.services)) !== initialRecords;
    await this.restart();
    return outcome === 'resolved' || hasChanged;
  }
}
