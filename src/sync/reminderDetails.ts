import type { DescribeItems } from '@/domain/reminders/reminderGroup';
import type { Services } from '@/services/Services';
import { selectItemDetails } from '@/store/scheduleSelectors';
import { selectSettings } from '@/store/settings';
import type { Tables } from '@/store/tables';
import { createFormatter } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';

/** `undefined` unless the user allows names and doses on the lock screen and in the calendar. */
export function createItemDescriber(services: Services, tables: Tables): DescribeItems | undefined {
  if (!selectSettings(tables).showsReminderDetails) return undefined;
  const formatter = createFormatter(services.locale.getPreferences());
  return (items) => {
    const steps = items
      .map((item) => selectItemDetails(tables, item))
      .sort((first, second) => first.stepIndex - second.stepIndex);
    return {
      title: steps[0]?.routine?.name ?? 'Routine',
      body: steps
        .map(({ title, dose }) => (dose ? `${title} (${describeDose(dose, formatter)})` : title))
        .join(', '),
    };
  };
}
