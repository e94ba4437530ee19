export interface ReminderDeviceState {
  calendarId?: string;
}
