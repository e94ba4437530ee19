const NO_BREAK_SPACE = '\u00a0';
const UNBREAKABLE_PHRASE =
  /(\d )?syringe units?|\d (units?|mc?g|mL|IU|k?g|lb|mm|min|days?|weeks?|points?)\b| ·/g;

/**
 * Joins each number to its unit, because a break inside "50 syringe units" invites a misreading.
 * It also keeps a caption's separator from starting a line.
 */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(UNBREAKABLE_PHRASE, (match) => match.replaceAll(' ', NO_BREAK_SPACE));
}
