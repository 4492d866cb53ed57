import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { type BodyOptions, useBodyProps } from './useBodyProps';

/** The scrolling body of a screen with a bounded amount of content. Long lists use GroupedList. */
export function ScrollBody({ children, ...options }: BodyOptions & { children: ReactNode }): ReactNode {
  const { refreshControl, contentStyle } = useBodyProps(options);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}
