import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { PendingTag } from '@/components/common/PendingTag';
import { useGuidance } from '@/features/guidance';
import { useChosenPet } from '@/features/pets';

import { usePinnedItems } from '../hooks/usePinnedItems';

const SHOWN_AT_FIRST = 6;

export function PinnedCard(): ReactNode {
  const { t } = useTranslation();
  const [pet] = useChosenPet();
  // Today opens first, so asking here also saves the checklist and articles before they are needed.
  const { checklist } = useGuidance();
  const items = usePinnedItems();
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0 && (!checklist || pet?.status !== 'living')) return null;

  const fold = {
    label: showsAll ? t('pins.showFewer') : t('pins.showAll', { count: items.length }),
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <Card
      title={t('pins.title')}
      action={items.length > SHOWN_AT_FIRST ? fold : undefined}
      testID="pinned"
    >
      {items.length === 0 && <Copy variant="quiet">{t('pins.empty')}</Copy>}
      {items
        .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
        .map(({ pin, title, facts = [], open }) => (
          <ListRow
            key={`${pin.targetType}/${pin.targetId}`}
            glyph="pin"
            title={title}
            detail={[t(`pins.kinds.${pin.targetType}`), ...facts].filter(Boolean).join(' · ')}
            trailing={pin.pending ? <PendingTag of={pin} /> : undefined}
            onPress={open}
          />
        ))}
    </Card>
  );
}
