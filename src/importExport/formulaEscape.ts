// A spreadsheet whose list separator is not a comma also starts a cell after `;`, a tab or a line
// break. Apostrophes count as part of the prefix, which makes the escape reversible.
const FORMULA_START = /(^|[;\t\r\n])(?=['" ]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_START = /(^|[;\t\r\n])'(?=['" ]*[=+\-@＝＋－＠])/g;

/** Inserts an apostrophe wherever a spreadsheet could start to read a formula. */
export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

export function unescapeFormulas(text: string): string {
  return text.includes("'") ? text.replace(ESCAPED_FORMULA_START, '$1') : text;
}
