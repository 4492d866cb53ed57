import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { OwnRequirements } from '@/api/schema.gen';
import { listMissingItems, type MissingItem } from '@/features/requirements/requirementRules';
import { getRecordsKey } from '@/sync/resource';

const STORED_ITEMS_KEY = getRecordsKey({ name: 'missingItems' });

/**
 * Returns the required credentials that the wallet lacks. Until `requirements` have loaded, as when offline,
 * it returns the last list, which the record cache keeps on the device.
 */
export function useMissingItems(requirements: OwnRequirements[] | undefined): MissingItem[] {
  const queryClient = useQueryClient();
  const currentItems = useMemo(() => requirements && listMissingItems(requirements), [requirements]);
  const { data: storedItems } = useQuery<MissingItem[]>({ queryKey: STORED_ITEMS_KEY, queryFn: skipToken });

  useEffect(() => {
    if (currentItems) queryClient.setQueryData(STORED_ITEMS_KEY, currentItems);
  }, [queryClient, currentItems]);

  return currentItems ?? storedItems ?? [];
}
