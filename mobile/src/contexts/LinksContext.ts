import { createContext } from 'react';

import type { LinkMap } from '@/config/routes';

/** Every feature's deep links. A context, because features cannot import the navigation layer that collects them. */
export const LinksContext = createContext<LinkMap>({});
