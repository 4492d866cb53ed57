import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { type Option, OptionSheet } from '@/components/form/OptionSheet';
import { useOwnRequirements } from '@/features/requirements/hooks/useOwnRequirements';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useBuildOwnPacket } from './useFilledPackets';

const MANUAL_OPTION: Option = {
  value: 'manual',
  icon: 'checkbox',
  label: 'Choose items myself',
  description: 'Any credentials and documents',
};

/** Starts a packet. A member of an organization can first choose requirements that fill it. Render `sheet`. */
export function useNewPacket(): { start: () => void; sheet: ReactNode } {
  const navigation = useNavigation();
  const disclosure = useDisclosure();
  const build = useBuildOwnPacket();
  const openBuilder = (): void => navigation.navigate('AddPacket');
  const options = (useOwnRequirements().data ?? []).flatMap(({ memberId, organizationName, sources }) =>
    sources.map((source) => ({
      memberId,
      source,
      value: source.id,
      label: source.name,
      description: organizationName,
      icon: 'sparkles' as const,
    })),
  );

  function startPacket(value: string): void {
    const selected = options.find((option) => option.value === value);
    if (selected) void build.run(selected.memberId, selected.source);
    else openBuilder();
  }

  return {
    start: options.length > 0 ? disclosure.open : openBuilder,
    sheet: disclosure.isOpen && (
      <OptionSheet
        title="What is it for?"
        options={[MANUAL_OPTION, ...options]}
        onSelect={startPacket}
        onClose={disclosure.close}
      />
    ),
  };
}
