import escapeHtml from 'escape-html';

/** HTML in which all text has been escaped. */
export interface Markup {
  source: string;
}

/** False and undefined print nothing. */
type Content = Markup | Markup[] | string | number | false | undefined;

/** A template tag that escapes every interpolated value except Markup. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + literal + renderContent(values[index]), '') };
}

function renderContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}
