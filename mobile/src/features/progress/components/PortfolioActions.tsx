import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Credential } from '@/api/schema.gen';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useProgramMemberships } from '@/features/caselog/hooks/useProgramMemberships';
import { buildPortfolioPacket, selectPortfolio } from '@/features/wallet/portfolio';

export function PortfolioActions({ credentials }: { credentials: Credential[] }): ReactNode {
  const navigation = useNavigation();
  const programs = useProgramMemberships();
  const suggestedIds = selectPortfolio(credentials).map(({ id }) => id);

  return (
    <>
      <SectionHeader title="Portfolio" />
      <RowGroup>
        <ListRow
          icon="briefcase"
          title="Build your resume"
          subtitle="Education, work and a summary"
          onPress={() => navigation.navigate('Career')}
        />
        <ListRow
          icon="folder-open"
          title="Start a portfolio packet"
          subtitle="Transcripts, evaluations, certifications, resume and case totals, ready for employers"
          onPress={() => navigation.navigate('AddPacket', buildPortfolioPacket(credentials))}
        />
        {programs.map(({ id, organization }) => (
          <ListRow
            key={id}
            icon="school"
            title="Share with your program"
            subtitle={organization.name}
            onPress={() => navigation.navigate('ChooseSharedCredentials', { memberId: id, suggestedIds })}
          />
        ))}
      </RowGroup>
    </>
  );
}
