import { LIGHT_COLORS as COLORS } from '@/theme/colors';

import { html } from './html';

// prettier-ignore
export const REPORT_STYLES = html`<style>
  @page { margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${COLORS.text}; font: 9pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2 { font-family: Georgia, serif; font-weight: 400; }
  h1 { margin: 2pt 0 4pt; font-size: 26pt; line-height: 1.1; }
  h2 { margin: 20pt 0 6pt; font-size: 15pt; break-after: avoid; }
  p { margin: 0 0 4pt; }
  header { padding-bottom: 8pt; border-bottom: 1.5pt solid ${COLORS.text}; }
  .overline, th { color: ${COLORS.secondaryText}; font-size: 7pt; font-weight: 600; letter-spacing: 0.8pt; text-transform: uppercase; }
  .period { font-size: 11pt; }
  .secondary { color: ${COLORS.secondaryText}; }
  .strong { font-weight: 600; }
  .notes { white-space: pre-wrap; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th { padding: 4pt 8pt 4pt 0; text-align: left; }
  td { padding: 4pt 8pt 4pt 0; vertical-align: top; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; }
  tbody { border-top: 0.5pt solid ${COLORS.diagramDetail}; break-inside: avoid; }
  tr + tr td { padding-top: 0; }
  figure { display: inline-block; width: 32%; margin: 0 1.3% 8pt 0; vertical-align: top; break-inside: avoid; }
  figure svg, figure img { display: block; width: 100%; border-radius: 8pt; background: ${COLORS.surfaceVariant}; }
  figure img { height: 200pt; object-fit: contain; }
  figcaption { margin-top: 3pt; }
  .sides { display: flex; justify-content: space-between; margin: 4pt 12pt 2pt; }
  section { break-inside: avoid; }
</style>`;
