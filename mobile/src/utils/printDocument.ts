import { logo } from '@/theme/logo';
import { printStylesheet } from '@/theme/print';

import { type CalendarDate, formatDate } from './dates';
import { markup, type Markup } from './html';

/** Returns the HTML of a PDF with Capnora's masthead above `body`, and `title` in the footer of each page. */
export function buildPrintDocument(title: string, today: CalendarDate, body: Markup): string {
  const footerRule = `@page { @bottom-left { content: '${escapeCssString(title)}'; } }`;
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${{ source: printStylesheet + footerRule }}</style>
      </head>
      <body>
        <div class="masthead">
          <svg viewBox="${logo.viewBox}" stroke-width="${logo.strokeWidth}"><path d="${logo.path}"/></svg>
          <b>Capnora</b>
          Prepared ${formatDate(today)}
        </div>
        ${body}
      </body>
    </html>`.source;
}

/** Escapes every character that could end the string or the style element around it. */
function escapeCssString(text: string): string {
  return text.replace(/['\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
}
