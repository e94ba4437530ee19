import type { FakeServices } from '@dev/fakes/createFakeServices';

export const FAULT_KINDS = [
  /** The write rejects and changes nothing. */
  'failure',
  /** The write takes effect and then rejects. */
  'lateFailure',
  /** The write and every later one reject, as on a full disk. */
  'persistentFailure',
  /** The write and every later one never start or settle. */
  'termination',
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface Fault {
  kind: FaultKind;
  /** The number of writes that succeed first. */
  writeIndex: number;
}

const WRITE_METHODS = {
  storage: ['setValue', 'removeValues'],
  snapshotStorage: ['setValue', 'removeValues'],
  secureStorage: ['setValue', 'removeValue'],
  photoFiles: ['importImage', 'writeBytes', 'deletePhoto'],
  notifier: ['schedule', 'cancel', 'dismiss'],
  calendar: ['createEvent', 'updateEvent', 'deleteEvent'],
  health: ['writeSamples', 'deleteSamples'],
} satisfies { [Name in keyof FakeServices]?: (keyof FakeServices[Name])[] };

type Write = (...parameters: unknown[]) => Promise<unknown>;

class InjectedError extends Error {}

export type FaultInjector = ReturnType<typeof createFaultInjector>;

/** The view that one process of the app has of `phoneServices`, which outlive it. */
export function createFaultInjector(phoneServices: FakeServices) {
  let fault: Fault | undefined;
  let writeCount = 0;
  let reportTermination = () => {};
  const termination = new Promise<'terminated'>((resolve) => {
    reportTermination = () => resolve('terminated');
  });

  async function runWrite(write: () => Promise<unknown>): Promise<unknown> {
    const writeIndex = writeCount++;
    if (!fault || writeIndex < fault.writeIndex) return write();
    if (fault.kind === 'termination') return new Promise(reportTermination);
    if (fault.kind !== 'persistentFailure' && writeIndex > fault.writeIndex) return write();
    if (fault.kind === 'lateFailure') await write();
    throw new InjectedError(`Injected ${fault.kind} at writeIndex ${writeIndex}`);
  }

  const services = { ...phoneServices };
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    const service = Reflect.get(phoneServices, serviceName) as Record<string, Write>;
    const writes = Object.entries(service)
      .filter(([name]) => (methodNames as string[]).includes(name))
      .map(([name, write]): [string, Write] => [
        name,
        (...parameters) => runWrite(() => write(...parameters)),
      ]);
    Reflect.set(services, serviceName, { ...service, ...Object.fromEntries(writes) });
  }

  return {
    services,
    /** Restarts the count of writes. Without an argument, ends a failure. */
    setFault(value?: Fault) {
      fault = value;
      writeCount = 0;
    },
    getWriteCount: () => writeCount,
    /** Rethrows every error but an injected one. */
    async getOutcome(task: Promise<unknown>): Promise<'resolved' | 'rejected' | 'terminated'> {
      try {
        return await Promise.race([task.then(() => 'resolved' as const), termination]);
      } catch (error) {
        if (error instanceof InjectedError) return 'rejected';
        throw error;
      }
    },
  };
}
