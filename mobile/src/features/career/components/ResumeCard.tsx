import type { ReactNode } from 'react';

import { Column, Row } from '@/components/layout/Stack';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import type { ResumeContent } from '../resumeContent';

/** The resume at a size that a phone can show. */
export function ResumeCard({ content }: { content: ResumeContent }): ReactNode {
  const { name, headline, contactLine, summary, skills, sections } = content;
  return (
    <Card style={{ padding: spacing.xl, gap: spacing.lg }}>
      <Column gap="xs">
        <Text role="heading" variant="figure">
          {name}
        </Text>
        {headline ? <Text color="primary">{headline}</Text> : null}
        <Caption text={contactLine} />
      </Column>
      {summary ? (
        <Section title="Summary">
          <Text>{summary}</Text>
        </Section>
      ) : null}
      {sections.map(({ title, entries }) => (
        <Section key={title} title={title}>
          {entries.map((entry) => (
            <Column key={entry.id} gap="none">
              <Text variant="strong">{entry.title}</Text>
              <Caption text={entry.subtitle} />
              <Caption text={entry.dates} />
              <Bullets items={entry.highlights} />
            </Column>
          ))}
        </Section>
      ))}
      {skills.length > 0 && (
        <Section title="Clinical skills">
          <Bullets items={skills} />
        </Section>
      )}
    </Card>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      <Divider />
      <Text role="heading" variant="chip" color="primary" style={{ textTransform: 'uppercase', letterSpacing: 1 }}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

function Caption({ text }: { text?: string }): ReactNode {
  return text ? (
    <Text variant="caption" color="secondaryText">
      {text}
    </Text>
  ) : null;
}

function Bullets({ items }: { items: string[] }): ReactNode {
  return (
    <Column gap="none">
      {items.map((item, index) => (
        <Row key={index} gap="sm" style={{ alignItems: 'flex-start', marginTop: spacing.xs }}>
          <Text aria-hidden color="primary" style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}
