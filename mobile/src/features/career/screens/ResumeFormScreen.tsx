import type { ReactNode } from 'react';
import { z } from 'zod';

import type { Resume } from '@/api/schema.gen';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { FieldRow } from '@/components/form/Field';
import { RecordFormScreen } from '@/components/form/RecordFormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Header } from '@/components/layout/Header';

import { resumeResource, useCareer } from '../hooks/useCareer';

const TITLE = 'Resume details';

const trimmedText = z.string().trim();
const schema = z.object({
  headline: trimmedText,
  phone: trimmedText,
  location: trimmedText,
  summary: trimmedText,
  skills: trimmedText,
});

export function ResumeFormScreen(): ReactNode {
  return (
    <LoadedContent query={useCareer()} fallbackHeader={<Header isModal title={TITLE} />}>
      {({ resume }) => <ResumeForm record={resume} />}
    </LoadedContent>
  );
}

function ResumeForm({ record }: { record?: Resume }): ReactNode {
  const { headline = '', phone = '', location = '', summary = '', skills = '' } = record ?? {};
  const form = useZodForm(schema, { headline, phone, location, summary, skills });
  return (
    <RecordFormScreen
      noun="Resume"
      title={TITLE}
      resource={resumeResource}
      record={record}
      form={form}
      toRecordValues={(values) => Object.fromEntries(Object.entries(values).filter(([, text]) => text !== ''))}
    >
      <TextField
        form={form}
        name="headline"
        label="Headline"
        hint="One line under your name."
        maxLength={200}
        nextField="phone"
      />
      <FieldRow>
        <TextField form={form} name="phone" kind="phone" label="Phone" maxLength={40} nextField="location" />
        <TextField form={form} name="location" kind="name" label="City and state" maxLength={200} nextField="summary" />
      </FieldRow>
      <TextField
        form={form}
        name="summary"
        kind="paragraph"
        label="Summary"
        hint="Two or three sentences about your practice."
        maxLength={1000}
      />
      <TextField
        form={form}
        name="skills"
        kind="paragraph"
        label="Clinical skills"
        hint="One skill on each line."
        maxLength={1000}
      />
    </RecordFormScreen>
  );
}
