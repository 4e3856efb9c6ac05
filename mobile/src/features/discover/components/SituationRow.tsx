import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { useProfile } from '@/services/session/hooks';

import { useSituationLine } from '../hooks/useSituationLine';

export function SituationRow({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      glyph="compass-outline"
      title={title}
      detail={useSituationLine(useProfile())}
      onPress={() => navigation.navigate('Situation')}
    />
  );
}
