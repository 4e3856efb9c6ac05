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

const COLLAPSED_ITEM_COUNT = 6;

export function PinnedCard(): ReactNode {
  const { t } = useTranslation();
  const [pet] = useChosenPet();
  // Today is the initial screen, so this query also prefetches the content for offline use.
  const { checklist } = useGuidance();
  const items = usePinnedItems();
  const [isExpanded, setExpanded] = useState(false);
  if (items.length === 0 && (!checklist || pet?.status !== 'living')) return null;

  const toggleAction = {
    label: isExpanded ? t('pins.showFewer') : t('pins.showAll', { count: items.length }),
    onPress: () => setExpanded(!isExpanded),
  };

  return (
    <Card
      title={t('pins.title')}
      action={items.length > COLLAPSED_ITEM_COUNT ? toggleAction : undefined}
      testID="pinned"
    >
      {items.length === 0 && <Copy variant="quiet">{t('pins.empty')}</Copy>}
      {items
        .slice(0, isExpanded ? undefined : COLLAPSED_ITEM_COUNT)
        .map(({ pin, title, details = [], onPress }) => (
          <ListRow
            key={`${pin.targetType}/${pin.targetId}`}
            glyph="pin"
            title={title}
            detail={[t(`pins.kinds.${pin.targetType}`), ...details].filter(Boolean).join(' · ')}
            trailing={pin.pending ? <PendingTag of={pin} /> : undefined}
            onPress={onPress}
          />
        ))}
    </Card>
  );
}
