import { useState } from 'react';

import type { CalendarSyncProblem } from '@/domain/records/deviceState';
import { enableCalendarSync } from '@/store/reminderSettings';
import { selectDeviceState } from '@/store/settings';

import { useAppContext } from './useAppContext';
import { useRecords } from './useRecords';

const PROBLEM_EXPLANATIONS: Record<CalendarSyncProblem, string> = {
  accessDenied:
    'Calendar sync is off because Stipple has no access to your calendar. Allow full calendar access in your phone’s settings, then turn it on again.',
  noCalendar:
    'Calendar sync is off because this phone has no calendar that Stipple can add events to. Add one in your calendar app, then turn it on again.',
  calendarRemoved:
    'Calendar sync is off because the calendar you chose was removed or hidden. Turn it on again to use another.',
};
const FAILURE_EXPLANATION = 'Calendar sync could not be turned on. Try again.';

interface CalendarSync {
  /** Whether this phone syncs the routines that have `calendarSyncOn`. */
  isEnabled: boolean;
  /** User-facing reason why sync is off, when the user did not turn it off. */
  explanation: string | undefined;
  /** Asks for access if necessary. Resolves to whether sync is on, and never rejects. */
  enable(): Promise<boolean>;
}

export function useCalendarSync(): CalendarSync {
  const context = useAppContext();
  const { calendarId, calendarSyncProblem } = useRecords(selectDeviceState);
  const [hasFailed, setHasFailed] = useState(false);

  async function enable(): Promise<boolean> {
    setHasFailed(false);
    try {
      return await enableCalendarSync(context);
    } catch {
      setHasFailed(true);
      return false;
    }
  }

  const problemExplanation = calendarSyncProblem && PROBLEM_EXPLANATIONS[calendarSyncProblem];
  return {
    isEnabled: calendarId !== undefined,
    explanation: hasFailed ? FAILURE_EXPLANATION : problemExplanation,
    enable,
  };
}
