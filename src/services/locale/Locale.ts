export interface LocalePreferences {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
  /** IANA name, such as `America/New_York`. */
  timeZone: string;
}

export interface Locale {
  getPreferences(): LocalePreferences;
}
