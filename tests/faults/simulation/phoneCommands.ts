import { deleteAllData } from '@/importExport/deleteAllData';
import { setHealthSync } from '@/store/healthActions';
import { saveProduct } from '@/store/productActions';
import { disableCalendarSync, enableCalendarSync } from '@/store/reminderSettings';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { createBackupBytes, restoreBytes } from '@tests/support/backups';
import { ZINC_PRODUCT } from '@tests/support/healthFixtures';

import type { Command, CommandInput, CommandTable } from './Command';
import { createEmptyRecords, HOUR_MS, type Model, type ModelRecords } from './model';
import { setTimeZone } from './setTimeZone';

export const TIME_ZONES = [
  'America/New_York',
  'Europe/Berlin',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** The negative duration sets the clock back, and the longest one outlasts the generated items. */
const ABSENCE_HOURS = [-3, 0.25, 0.25, 1, 5, 5, 11, 11, 24, 24, 25, 25, 50, 50, 100, 200];
const LONG_ABSENCE_HOURS = 40 * 24;

export function configureServices(services: FakeServices, model: Model): void {
  const { notifier, calendar, health, entitlement } = services;
  notifier.setPermission(model.notifier === 'denied' ? 'denied' : 'granted');
  notifier.setFailing(model.notifier === 'failing');
  calendar.setPermission(model.calendar === 'denied' ? 'denied' : 'granted');
  calendar.setFailing(model.calendar === 'failing');
  health.setBehavior(model.health);
  entitlement.setBehavior(model.billing === 'unreachable' ? 'unreachable' : 'succeed');
  entitlement.setAccount(model.billing === 'expired' ? 'expired' : 'subscribed');
}

function copyRecords(records: ModelRecords): ModelRecords {
  return JSON.parse(JSON.stringify(records)) as ModelRecords;
}

function createAbsence({ model, app }: CommandInput, hourCount: number): Command {
  const now = model.now + hourCount * HOUR_MS;
  return {
    runOnApp: () =>
      app.resumeAfter(() => {
        app.services.clock.setNow(now);
        app.services.notifier.fireDue(now);
      }),
    applyToModel: () => (model.now = now),
  };
}

function createServiceChange({ model, app }: CommandInput, change: Partial<Model>): Command {
  return {
    runOnApp: () => app.resumeAfter(() => configureServices(app.services, { ...model, ...change })),
    applyToModel: () => Object.assign(model, change),
  };
}

/** An event that leaves the model as it is. */
function createNeutralCommand(runOnApp: Command['runOnApp']): Command {
  return { runOnApp, applyToModel: () => undefined };
}

export const CLOCK_COMMANDS: CommandTable = {
  advanceClock: (input) => createAbsence(input, input.pick(ABSENCE_HOURS)),
};

/** Events of the phone, and settings. */
export const PHONE_COMMANDS: CommandTable = {
  restart: ({ app }) => createNeutralCommand(() => app.restart()),

  // The app reloads after a change of zone.
  changeTimeZone({ app, pick }) {
    const timeZone = pick(TIME_ZONES);
    return createNeutralCommand(() => {
      setTimeZone(timeZone);
      return app.restart();
    });
  },

  clearNotificationQueue: ({ app }) =>
    createNeutralCommand(() => app.resumeAfter(app.services.notifier.clearPending)),

  reassignEventIds: ({ app }) =>
    createNeutralCommand(() => app.resumeAfter(app.services.calendar.reassignEventIds)),

  repairServices: (input) =>
    createServiceChange(input, {
      notifier: 'granted',
      calendar: 'granted',
      health: 'allow',
      billing: 'subscribed',
    }),

  breakService: (input) =>
    createServiceChange(
      input,
      input.pick<Partial<Model>>([
        { notifier: 'denied' },
        { notifier: 'failing' },
        { calendar: 'denied' },
        { calendar: 'failing' },
        { health: 'deny' },
        { health: 'fail' },
        { billing: 'expired' },
        { billing: 'unreachable' },
      ]),
    ),

  setCalendarSync({ model, context, pick }) {
    const isOn = pick([true, true, true, false]);
    return {
      runOnApp: () => (isOn ? enableCalendarSync(context) : disableCalendarSync(context)),
      applyToModel: () => (model.isCalendarSyncOn = isOn),
    };
  },

  setHealthSync({ model, context, pick }) {
    const isOn = pick([true, true, true, false]);
    return {
      runOnApp: () => setHealthSync(context, isOn),
      applyToModel: () => (model.isHealthSyncOn = isOn),
    };
  },
};

/** Events that happen a few times a year. */
export const RARE_COMMANDS: CommandTable = {
  stayAway: (input) => createAbsence(input, LONG_ABSENCE_HOURS),

  createBackup: ({ model, context }) =>
    createNeutralCommand(async () => {
      model.backup = {
        bytes: await createBackupBytes(context),
        records: copyRecords(model.records),
      };
    }),

  restoreBackup({ model, context, pick }) {
    const { bytes, records } = pick(model.backup ? [model.backup] : []);
    return {
      runOnApp: () => restoreBytes(context, bytes),
      applyToModel: () => (model.records = copyRecords(records)),
    };
  },

  recoverLostStorage: ({ model, app }) => ({
    runOnApp: () => app.loseStorageAndRecover(),
    applyToModel: () => (model.recoveredAt = model.now),
  }),

  deleteAllData({ model, context, pick }) {
    // Without these two services, the app reports what it had to leave behind.
    pick(model.calendar === 'granted' && model.health === 'allow' ? [true] : []);
    return {
      async runOnApp() {
        await deleteAllData(context, { includesHealthSamples: true });
        await saveProduct(context, ZINC_PRODUCT);
      },
      applyToModel: () =>
        Object.assign(model, {
          records: createEmptyRecords(),
          isCalendarSyncOn: false,
          isHealthSyncOn: false,
          healthSamples: [],
          recoveredAt: undefined,
        }),
    };
  },
};
