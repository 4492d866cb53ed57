import type { ReactNode } from 'react';

import type { ApplicationAnswer } from '@/api/schema.gen';
import { Column, Row } from '@/components/layout/Stack';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/text';

export function AnswerProgress({
  answers,
  isRemembered,
}: {
  answers: ApplicationAnswer[];
  isRemembered: boolean;
}): ReactNode {
  const answeredCount = answers.filter(({ value }) => value !== '').length;
  return (
    <Card>
      <Row>
        <IconTile icon="sparkles" />
        <Column gap="none" isFlexible>
          <Text variant="strong">{`${answeredCount} of ${formatCount(answers.length, 'field')} filled`}</Text>
          <Text variant="caption" color="secondaryText">
            {isRemembered ? 'From your records and last answers' : 'Check each answer first'}
          </Text>
        </Column>
      </Row>
      <ProgressBar label="Fields filled" fraction={answeredCount / answers.length} />
    </Card>
  );
}
