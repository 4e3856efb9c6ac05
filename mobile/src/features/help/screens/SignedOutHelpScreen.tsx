import { useState } from 'react';
import type { ReactNode } from 'react';

import { HelpPage } from '../components/HelpPage';
import type { HelpRegion } from '../phoneLines';

export function SignedOutHelpScreen(): ReactNode {
  const [region, setRegion] = useState<HelpRegion>();
  return <HelpPage selectedRegion={region} onSelectRegion={setRegion} />;
}
