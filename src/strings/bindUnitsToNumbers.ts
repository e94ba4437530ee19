const NO_BREAK_SPACE = '\u00a0';
const NUMBER_WITH_UNIT = /\d (syringe units?|units?|mc?g|mL|IU|k?g|lb|mm|min|days?|weeks?)\b/g;

/** Joins each number to its unit. A break inside "50 syringe units" invites a misreading. */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(NUMBER_WITH_UNIT, (match) => match.replaceAll(' ', NO_BREAK_SPACE));
}
