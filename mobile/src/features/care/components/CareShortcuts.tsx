import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Shortcuts } from '@/components/common/Shortcuts';

const TILES = [
  { route: 'Medicines', glyph: 'medkit-outline', title: 'medicines.title' },
  { route: 'Measures', glyph: 'pulse-outline', title: 'measures.title' },
  { route: 'CareCircle', glyph: 'people-outline', title: 'circle.title' },
] as const;

export function CareShortcuts({ petId }: { petId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Shortcuts
      items={TILES.map(({ route, glyph, title }) => ({
        glyph,
        label: t(title),
        onPress: () => navigation.navigate(route, { petId }),
      }))}
    />
  );
}
