import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';

/** Links to a remembered pet's care history without showing any of its data. */
export function CareHistoryCard({ petId }: { petId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        glyph="time-outline"
        title={t('remembered.history')}
        detail={t('remembered.historyDetail')}
        onPress={() => navigation.navigate('CareHistory', { petId })}
      />
    </Card>
  );
}
