import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Segments } from '@/components/common/Segments';
import { Page } from '@/components/layout/Page';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import { useFormats } from '@/hooks/useFormats';
import type { HelpTopic } from '@/types/routes/plan';

import { helpRegionOf, LISTED_REGIONS, PHONE_LINES } from '../phoneLines';
import type { HelpRegion } from '../phoneLines';
import { SupportLines } from './SupportLines';
import { UrgentSigns } from './UrgentSigns';

const TOPICS: HelpTopic[] = ['pet', 'grief'];

type Props = PropsWithChildren<{
  initialTopic?: HelpTopic;
  /** Defaults to the device's region when undefined. */
  selectedRegion: HelpRegion | undefined;
  onSelectRegion: (region: HelpRegion) => void;
}>;

/** Renders without a session or a network. `children` are the member's vet numbers. */
export function HelpPage({
  initialTopic = 'pet',
  selectedRegion,
  onSelectRegion,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isRegionSheetOpen, setRegionSheetOpen] = useState(false);
  const region = selectedRegion ?? helpRegionOf(formats.region);
  const [topic, setTopic] = useState<HelpTopic>(initialTopic);

  return (
    <Page title={t('common.getHelp')}>
      <Segments
        label={t('help.whoFor')}
        options={TOPICS.map((value) => ({ value, label: t(`help.topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      {topic === 'grief' ? (
        <SupportLines region={region} />
      ) : (
        <>
          {children}
          <UrgentSigns poison={PHONE_LINES[region]?.poison} />
        </>
      )}
      <Card tone="outline">
        <ListRow
          glyph="earth-outline"
          title={t(`help.regions.${region}`)}
          detail={t('help.changeRegion')}
          onPress={() => setRegionSheetOpen(true)}
        />
      </Card>
      {isRegionSheetOpen && (
        <ChoiceSheet
          title={t('help.chooseRegion')}
          choices={[...LISTED_REGIONS, 'elsewhere' as const].map((option) => ({
            title: t(`help.regions.${option}`),
            chosen: option === region,
            onPress: () => onSelectRegion(option),
          }))}
          onClose={() => setRegionSheetOpen(false)}
        />
      )}
    </Page>
  );
}
