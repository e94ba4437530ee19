import type { Changes } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
import type { Measurement } from '@/domain/records/measurement';
import type { Session } from '@/domain/records/session';
import type { AppContext } from '@/store/AppContext';
import { ReadOnlyError, selectEntitlementStatus } from '@/store/readOnly';
import type { RecordIndex } from '@/store/RecordTable';
import type { Tables } from '@/store/tables';

import { assertNotAborted, type TaskOptions } from '../TaskOptions';

import type { AcceptedRow, ImportPreview } from './planImport';

/** A session that the user has edited or added photos to is their own work, which undo keeps. */
const UNEDITED_SESSIONS_BY_IMPORT: RecordIndex<Session> = (session) =>
  session.updatedAt === session.createdAt && session.photos.length === 0
    ? session.importId
    : undefined;
const MEASUREMENTS_BY_IMPORT: RecordIndex<Measurement> = (measurement) => measurement.importId;

export interface RecordCounts {
  sessionCount: number;
  measurementCount: number;
}

/** The counts are what an undo would remove. */
export interface PastImport extends RecordCounts {
  importId: string;
  importedAt: Timestamp;
}

export function countRecords(rows: readonly AcceptedRow[]): RecordCounts {
  const sessionCount = rows.filter(({ record }) => record.kind === 'session').length;
  return { sessionCount, measurementCount: rows.length - sessionCount };
}

/** Stores `rows`, a selection from `preview`, all or nothing. */
export function commitImport(
  { services, store }: AppContext,
  { newTypes }: ImportPreview,
  rows: readonly AcceptedRow[],
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  function createChanges(tables: Tables): Changes {
    assertNotAborted(signal);
    // The store's own check would let an import of measurements alone through.
    if (selectEntitlementStatus(tables, services.clock.getNow()) !== 'active') {
      throw new ReadOnlyError('An import requires an active entitlement');
    }
    const sessions: Session[] = [];
    const measurements: Measurement[] = [];
    for (const { record } of rows) {
      if (record.kind === 'session') sessions.push(record.session);
      else measurements.push(record.measurement);
    }
    const usedTypeIds = new Set(sessions.map(({ treatmentTypeId }) => treatmentTypeId));
    return {
      treatmentTypes: { put: newTypes.filter(({ id }) => usedTypeIds.has(id)) },
      sessions: { put: sessions },
      measurements: { put: measurements },
    };
  }

  return store.commit(createChanges, async (fraction) => {
    await onProgress?.(fraction);
    assertNotAborted(signal);
  });
}

export function undoImport({ store }: AppContext, importId: string): Promise<void> {
  return store.commit(({ sessions, measurements }) => ({
    sessions: {
      remove: sessions.getGroup(UNEDITED_SESSIONS_BY_IMPORT, importId).map(({ id }) => id),
    },
    measurements: {
      remove: measurements.getGroup(MEASUREMENTS_BY_IMPORT, importId).map(({ id }) => id),
    },
  }));
}

/** Newest first. Derived from the records, so it survives a restart and a restore. */
export function selectPastImports({ sessions, measurements }: Tables): PastImport[] {
  const sessionGroups = sessions.getGroups(UNEDITED_SESSIONS_BY_IMPORT);
  const measurementGroups = measurements.getGroups(MEASUREMENTS_BY_IMPORT);
  return [...new Set([...sessionGroups.keys(), ...measurementGroups.keys()])]
    .map((importId) => {
      const sessionGroup = sessionGroups.get(importId) ?? [];
      const measurementGroup = measurementGroups.get(importId) ?? [];
      return {
        importId,
        importedAt:
          sessionGroup[0]?.createdAt ??
          measurementGroup.reduce(
            (earliest, { updatedAt }) => Math.min(earliest, updatedAt),
            Infinity,
          ),
        sessionCount: sessionGroup.length,
        measurementCount: measurementGroup.length,
      };
    })
    .sort((first, second) => second.importedAt - first.importedAt);
}
