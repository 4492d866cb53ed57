import type { CalendarDate } from '@/utils/dates';
import { markup, type Markup } from '@/utils/html';
import { buildPrintDocument } from '@/utils/printDocument';
import { joinDetails } from '@/utils/text';

import type { ResumeContent, ResumeEntry } from './resumeContent';

export function buildResumeHtml(content: ResumeContent, today: CalendarDate): string {
  const { name, headline, contactLine, summary, skills, sections } = content;
  const body = markup`
    <header>
      <h1>${name}</h1>
      ${headline && markup`<p class="headline">${headline}</p>`}
      <p class="secondary">${contactLine}</p>
    </header>
    ${summary && markup`<h2>Summary</h2><p>${summary}</p>`}
    ${sections.map(renderSection)}
    ${skills.length > 0 && markup`<div class="entry"><h2>Clinical skills</h2><ul class="columns">${renderItems(skills)}</ul></div>`}`;
  return buildPrintDocument(joinDetails(name, 'Resume'), today, body);
}

function renderSection({ title, entries, isCompact }: ResumeContent['sections'][number]): Markup {
  if (!isCompact) return markup`<h2>${title}</h2>${entries.map(renderEntry)}`;
  const lines = entries.map(
    (entry) => markup`<div class="split">${entry.title}<span class="secondary unbroken">${entry.dates}</span></div>`,
  );
  return markup`<h2>${title}</h2><div class="columns">${lines}</div>`;
}

function renderEntry({ title, subtitle, dates, highlights }: ResumeEntry): Markup {
  return markup`
    <div class="entry">
      <div class="split"><h3>${title}</h3><span class="secondary unbroken">${dates}</span></div>
      <p class="secondary">${subtitle}</p>
      ${highlights.length > 0 && markup`<ul>${renderItems(highlights)}</ul>`}
    </div>`;
}

function renderItems(items: string[]): Markup[] {
  return items.map((item) => markup`<li>${item}</li>`);
}
