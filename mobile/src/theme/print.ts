import { lightTheme } from './colors';

const { colors, gradients } = lightTheme;
const [, brandColor] = gradients.button;

export const PAGE_MARGIN_POINTS = 48;

const pageBand = `content: ''; border-top: 10pt solid ${brandColor};`;
const pageFooter = `font: 8pt Inter, sans-serif; font-variant-ligatures: none; color: ${colors.secondaryText};`;

/**
 * The look of the PDFs that the app makes, after the packet's cover. Paper is always light.
 * Ligatures are off because PDF readers cannot turn Inter's alternate glyphs back into text.
 */
export const printStylesheet = `
  @page {
    size: letter;
    margin: ${PAGE_MARGIN_POINTS}pt;
    @top-left-corner { ${pageBand} }
    @top-center { ${pageBand} }
    @top-right-corner { ${pageBand} }
    @bottom-left { ${pageFooter} }
    @bottom-right { ${pageFooter} white-space: nowrap; content: 'Page ' counter(page) ' of ' counter(pages); }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  html { font: 9.5pt/1.36 Inter, sans-serif; font-variant-ligatures: none; color: ${colors.text}; overflow-wrap: anywhere; }
  h1 { margin: 1pt 0; font-size: 22pt; line-height: 1.2; letter-spacing: -0.4pt; }
  h2, h3, th, b { font-weight: 600; }
  h2 { margin: 13pt 0 5pt; padding-bottom: 3pt; border-bottom: 0.75pt solid ${colors.divider}; font-size: 11.5pt; break-after: avoid; }
  h3 { font-size: 10pt; }
  p { white-space: pre-line; }
  ul { margin-top: 2pt; padding-left: 13pt; }
  li::marker { color: ${colors.primary}; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; font-size: 8.5pt; }
  th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.75pt solid ${colors.divider}; text-align: left; vertical-align: top; }
  th { color: ${colors.secondaryText}; }
  tr, .entry, .figure, .split { break-inside: avoid; }
  .masthead { display: flex; align-items: center; gap: 4pt; margin-bottom: 16pt; font-size: 9pt; color: ${colors.secondaryText}; }
  .masthead svg { width: 18pt; height: 18pt; fill: none; stroke: ${brandColor}; stroke-linecap: round; stroke-linejoin: round; }
  .masthead b { flex: 1; font-size: 11.5pt; color: ${brandColor}; }
  .headline { margin-bottom: 2pt; font-size: 11.5pt; color: ${colors.primary}; }
  .secondary { color: ${colors.secondaryText}; }
  .entry { margin-bottom: 8pt; }
  .split { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; padding: 1pt 0; }
  .unbroken, .numeric { white-space: nowrap; }
  .numeric { padding-right: 0; text-align: right; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; column-gap: 28pt; }
  .table-title { margin-bottom: 0; border: 0; }
  .figures { display: flex; gap: 10pt; margin-top: 16pt; }
  .figure { flex: 1; padding: 8pt 12pt 10pt; border-radius: 10pt; background: ${colors.background}; color: ${colors.secondaryText}; }
  .figure b { display: block; font-size: 17pt; font-weight: 700; color: ${brandColor}; }
`;
