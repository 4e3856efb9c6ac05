import type { ComponentProps, ReactNode } from 'react';

import { Callout } from './Callout';

type Props = Pick<ComponentProps<typeof Callout>, 'message' | 'action'>;

/** The banner for a server that can't be reached. */
export function OfflineCallout(props: Props): ReactNode {
  return <Callout {...props} tone="plain" glyph="cloud-offline-outline" />;
}
