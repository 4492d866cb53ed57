import { lightTheme } from './colors';

const { colors, tints } = lightTheme;

export const PAGE_MARGIN_POINTS = 48;

/** The look of the PDFs that the app makes. Paper is always light. */
export const printStylesheet = `
  @page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font-size: 8pt; color: ${colors.secondaryText}; } }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  html { font: 10pt/1.36 -apple-system, Roboto, Helvetica, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header { padding-bottom: 12pt; border-bottom: 2pt solid ${colors.primary}; }
  h1 { font-size: 24pt; line-height: 1.25; letter-spacing: -0.4pt; color: ${colors.onPaper}; }
  h2 { margin: 14pt 0 6pt; padding-bottom: 3pt; border-bottom: 0.75pt solid ${colors.divider}; font-size: 9.5pt; letter-spacing: 1pt; text-transform: uppercase; color: ${colors.primary}; break-after: avoid; }
  h3 { font-size: 10.5pt; }
  p { white-space: pre-line; }
  ul { margin-top: 3pt; padding-left: 13pt; }
  li::marker { color: ${colors.primary}; }
  table { width: 100%; border-collapse: collapse; font-size: 8.5pt; }
  th { background: ${tints.primary}; color: ${colors.onPaper}; text-align: left; white-space: nowrap; }
  th, td { padding: 3.5pt 5pt; border-bottom: 0.5pt solid ${colors.divider}; vertical-align: top; }
  td:not(.numeric) { min-width: 56pt; }
  tr, .entry, .figure { break-inside: avoid; }
  .headline { margin: 1pt 0 3pt; font-size: 12pt; color: ${colors.primary}; }
  .secondary { color: ${colors.secondaryText}; }
  .entry { margin-bottom: 8pt; }
  .split { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
  .unbroken, .numeric { white-space: nowrap; }
  .numeric { text-align: right; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; column-gap: 28pt; }
  .figures { display: flex; gap: 10pt; margin-top: 14pt; }
  .figure { flex: 1; padding: 8pt 12pt; border-radius: 8pt; background: ${colors.background}; }
  .figure b { display: block; font-size: 17pt; color: ${colors.onPaper}; }
`;
