import { findNamedDates } from './dateText';
import { assertByteCountAllowed, assertRowCountAllowed, ImportError } from './ImportError';
import { memoize } from './memoize';
import { findQuantities, isDoseUnit, isWeightUnit, type FoundQuantity } from './quantityText';
import { isSiteWord } from './siteText';
import type { RowFields, SourceRow } from './SourceRow';

/** Replaces text that is already consumed. It also ends the name. */
const GAP = ';';
const LIST_MARKER = /^(?:[-–—*•]|\[[ x]\])\s*/i;
const WEEKDAY =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?)\b\.?,?\s+(?=\d|[a-z]+\.? \d)/i;
/** Without a year only at the start of a line: later on, `3/10` is more likely a pain score. */
const NUMERIC_DATE = /\b\d{1,4}([-/.])\d{1,2}\1\d{1,4}(?!\d)|^\d{1,2}\/\d{1,2}(?![\d/])/;
const TIME =
  /(?:\bat |T|\b)(\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\b\.?)?|\d{1,2}(?:\.\d\d)? ?[ap]\.?m\b\.?)/i;
/** A month name with the words around it, which is all that chrono needs to see. */
const NAMED_DATE_CANDIDATE =
  /(?:\b\d{1,2}(?:st|nd|rd|th)?(?: of |[ .-]*)|\b)(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.?(?:[ -]\d{1,4}(?:st|nd|rd|th)?\b)?(?:,? \d{4}\b)?/gi;
const CLAUSE_BREAK = /[;:()]|[,.](?!\d)|\s[-–—]\s/;
const FILLER_WORDS =
  /^(?:(?:on|of|in|took|did|had|got|injected)(?:\s+|$)|[-–—]\s*)+|(?:\s+(?:in|into|on|to|at|the|my))+$/gi;
const NOT_TAKEN = /\b(?:skip(?:ped)?|missed|forgot|didn['’]?t|did not|not taken)\b/i;

/** In `vitamin D 12 500 IU` and `sema 1 - 2 mg`, the end of the name may belong to the dose. */
function findUnclearDose(text: string, name: string, dose: FoundQuantity): string | undefined {
  const nameNumber = / (\d{1,2}(?:[.,]\d+)?)$/.exec(name)?.[1];
  if (!nameNumber) return undefined;
  const numberIndex = text.lastIndexOf(` ${nameNumber} `, dose.index);
  const doseText = text.slice(numberIndex + 1, dose.index + dose.text.length);
  return /^[\d.,]+ (?:\d{3}(?!\d)|(?:[-–]|to) \d)/.test(doseText) ? doseText : undefined;
}

function isInParentheses(text: string, { index }: FoundQuantity): boolean {
  return text.lastIndexOf('(', index) > text.lastIndexOf(')', index);
}

/** `botox forehead` has the name `botox`, and `forehead` starts the site. */
function splitNameAndSite(text: string, isSite: (word: string) => boolean): RowFields {
  const names: string[] = [];
  let site: string | undefined;
  for (const clause of text.split(CLAUSE_BREAK)) {
    const words = clause.trim().split(/\s+/);
    const siteFlags = words.map(isSite);
    const siteIndex = siteFlags.indexOf(true);
    const name = words.slice(0, siteIndex < 0 ? undefined : siteIndex).join(' ');
    names.push(name.replace(FILLER_WORDS, ''));
    // One more word completes a name such as `crow's feet`.
    if (siteIndex >= 0) site ??= words.slice(siteIndex, siteFlags.lastIndexOf(true) + 2).join(' ');
  }
  return { substance: names.find((name) => /[^\d\s.,-]/.test(name)), site };
}

function createLineParser() {
  const findDateInCandidate = memoize((text) => findNamedDates(text.replace(/\./g, ' '))[0]);
  const isSite = memoize((word) => /[a-z]/i.test(word) && isSiteWord(word));

  function findDate(text: string): string | undefined {
    const numericDate = NUMERIC_DATE.exec(text);
    for (const { 0: candidate, index } of text.matchAll(NAMED_DATE_CANDIDATE)) {
      if (numericDate && numericDate.index < index) break;
      const result = findDateInCandidate(candidate);
      if (result) return candidate.slice(result.index, result.index + result.text.length);
    }
    return numericDate?.[0];
  }

  return function parseLine(line: string): Pick<SourceRow, 'fields' | 'rejection'> {
    const text = line.replace(LIST_MARKER, '').replace(WEEKDAY, '');
    const quantities = findQuantities(text);
    // Quantities go first, so that `3 Oct 2000 IU` is not a date in the year 2000.
    let rest = quantities.reduce((result, quantity) => result.replace(quantity.text, GAP), text);
    const date = findDate(rest);
    if (date) rest = rest.replace(date, GAP);
    const timeMatch = TIME.exec(rest);
    if (timeMatch) rest = rest.replace(timeMatch[0], GAP);

    const allDoses = quantities.filter(({ unit }) => isDoseUnit(unit));
    const mainDoses = allDoses.filter((dose) => !isInParentheses(text, dose));
    const doses = mainDoses.length > 0 ? mainDoses : allDoses;
    const [dose] = doses;
    const { substance, site } = splitNameAndSite(rest, isSite);
    const fields: RowFields = {
      substance,
      site,
      date,
      time: timeMatch?.[1],
      dose: dose?.text,
      needleDepth: quantities.find(({ unit }) => unit === 'mm')?.text,
      duration: quantities.find(({ unit }) => unit === 'min')?.text,
      taken: NOT_TAKEN.exec(text)?.[0],
      notes: text.replace(date ?? '', '').replace(/^[\s,:–—-]+/, '') || undefined,
    };
    const weight = quantities.find(({ unit }) => isWeightUnit(unit));
    if (
      weight &&
      !fields.dose &&
      /^(?:(?:body ?)?weigh\w*(?: in)?)?$/i.test(fields.substance ?? '')
    ) {
      return { fields: { date, time: fields.time, weight: weight.text } };
    }
    if (doses.length > 1) return { fields, rejection: { reason: 'several_doses' } };
    const unclearDose = dose && findUnclearDose(text, substance ?? '', dose);
    return unclearDose
      ? { fields, rejection: { reason: 'invalid_number', value: unclearDose } }
      : { fields };
  };
}

/**
 * One row per non-empty line. A line that holds only a date dates the lines below it, up to the
 * next empty line. The line itself becomes the notes, so that nothing in it is lost.
 */
export function listNoteRows(text: string): SourceRow[] {
  assertByteCountAllowed(text.length);
  const lines = text
    .split(/\r\n?|[\n\u2028]/)
    .map((line) => line.replace(/[^\S\u202f]+/g, ' ').trim());
  assertRowCountAllowed(lines.length);
  if (!lines.some(Boolean)) throw new ImportError('empty', 'text has no non-empty line');

  const parseLine = createLineParser();
  let headingDate: string | undefined;
  return lines.flatMap((line, index): SourceRow[] => {
    if (line === '') {
      headingDate = undefined;
      return [];
    }
    const { fields, rejection } = parseLine(line);
    const isHeading = fields.date && !fields.notes && !fields.weight && lines[index + 1];
    if (fields.date) headingDate = isHeading ? fields.date : undefined;
    if (isHeading) return [];
    const date = fields.date ?? headingDate;
    const row = { rowNumber: index + 1, cells: [line], fields: { ...fields, date } };
    return [date ? { ...row, rejection } : row];
  });
}
