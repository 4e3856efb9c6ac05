import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Page } from '@/components/layout/Page';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import { useFormats } from '@/hooks/useFormats';

import { helpRegionOf, LISTED_REGIONS, PHONE_LINES } from '../phoneLines';
import type { HelpRegion } from '../phoneLines';
import { SupportLines } from './SupportLines';
import { UrgentSigns } from './UrgentSigns';

type Props = PropsWithChildren<{
  griefFirst?: boolean;
  /** Until one is chosen, the device's region stands. */
  chosenRegion: HelpRegion | undefined;
  onChooseRegion: (region: HelpRegion) => void;
}>;

/** Needs no account and no connection. Its children are the member's own numbers. */
export function HelpPage({ griefFirst, chosenRegion, onChooseRegion, children }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const region = chosenRegion ?? helpRegionOf(formats.region);

  const support = (
    <>
      <SupportLines region={region} />
      <Card tone="outline">
        <ListRow
          glyph="earth-outline"
          title={t(`help.regions.${region}`)}
          detail={t('help.changeRegion')}
          onPress={() => setChoosing(true)}
        />
      </Card>
    </>
  );

  return (
    <Page title={t('common.getHelp')}>
      {griefFirst && support}
      {children}
      <UrgentSigns poison={PHONE_LINES[region]?.poison} />
      {!griefFirst && support}
      {choosing && (
        <ChoiceSheet
          title={t('help.chooseRegion')}
          choices={[...LISTED_REGIONS, 'elsewhere' as const].map((each) => ({
            title: t(`help.regions.${each}`),
            chosen: each === region,
            onPress: () => onChooseRegion(each),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}
