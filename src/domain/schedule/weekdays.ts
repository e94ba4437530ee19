export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** `weekday` is 0 for Sunday and 6 for Saturday. */
export function hasWeekday(mask: number, weekday: number): boolean {
  return (mask & (1 << weekday)) !== 0;
}

export function toWeekdayMask(weekdays: readonly number[]): number {
  return weekdays.reduce((mask, weekday) => mask | (1 << weekday), 0);
}

export function listWeekdays(mask: number): number[] {
  return WEEKDAYS.filter((weekday) => hasWeekday(mask, weekday));
}
