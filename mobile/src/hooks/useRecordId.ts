import { useState } from 'react';

import { useServices } from '@/contexts/RuntimeContext';

/** Returns `existingId`, or a new id that stays the same for the life of the component. */
export function useRecordId(existingId?: string): string {
  const { random } = useServices();
  const [newId] = useState(random.generateId);
  return existingId ?? newId;
}
