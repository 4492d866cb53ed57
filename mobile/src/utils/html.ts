import escapeHtml from 'escape-html';

import { printStylesheet } from '@/theme/print';

/** HTML in which all text has been escaped. */
export interface Markup {
  source: string;
}

/** False and undefined print nothing. */
type Content = Markup | Markup[] | string | number | false | undefined;

/** A template tag that escapes every interpolated value except Markup. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + renderContent(values[index])).join('') };
}

export function buildPrintDocument(title: string, body: Markup): string {
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${{ source: printStylesheet }}</style>
      </head>
      <body>${body}</body>
    </html>`.source;
}

function renderContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}
