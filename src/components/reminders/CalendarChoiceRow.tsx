import { useEffect, useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useAction } from '@/components/ui/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import type { WritableCalendar } from '@/services/calendar/Calendar';
import { setSyncCalendar } from '@/store/reminderSettings';
import { joinCaption } from '@/strings/createFormatter';

export function CalendarChoiceRow({ calendarId }: { calendarId: string }) {
  const context = useAppContext();
  const { calendar } = context.services;
  const [calendars, setCalendars] = useState<WritableCalendar[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  useEffect(() => {
    // A failure only leaves the caption empty. Opening the sheet retries and reports it.
    calendar.getWritableCalendars().then(setCalendars, () => undefined);
  }, [calendar]);

  const openSheet = useAction(async () => {
    setCalendars(await calendar.getWritableCalendars());
    setIsSheetVisible(true);
  }, 'Couldn’t read your calendars. Check Stipple’s access in your phone’s settings.');
  const selectCalendar = useAction((id: string) => setSyncCalendar(context, id));

  const selectedCalendar = calendars.find(({ id }) => id === calendarId);
  const caption = joinCaption(selectedCalendar?.title, selectedCalendar?.accountName);
  return (
    <>
      <ListRow
        icon="albums-outline"
        title="Calendar"
        caption={caption}
        aria-label={`Calendar, ${caption}`}
        onPress={openSheet.run}
      />
      <OptionSheet
        visible={isSheetVisible}
        title="Choose a calendar"
        options={calendars.map(({ id, title, accountName }) => ({
          value: id,
          label: title,
          caption: accountName,
        }))}
        value={calendarId}
        onSelect={selectCalendar.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
