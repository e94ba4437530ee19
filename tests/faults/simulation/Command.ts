import type { TestContext } from '@tests/support/createTestContext';

import type { Model } from './model';
import type { SimulatedApp } from './SimulatedApp';

export interface CommandInput {
  model: Model;
  app: SimulatedApp;
  context: TestContext;
  /** Unique to this step. */
  id: string;
  /** Draws one of `values` at random. Throws `InapplicableCommandError` when there is none. */
  pick<Value>(values: readonly Value[]): Value;
}

/** One step of the simulation, stated once for the app and once for the model. */
export interface Command {
  runOnApp(): Promise<unknown>;
  applyToModel(): void;
  /** Creates a session, vial or routine, which read-only mode must refuse. */
  requiresEntitlement?: boolean;
}

export type CommandTable = Record<string, (input: CommandInput) => Command>;

export class InapplicableCommandError extends Error {}
