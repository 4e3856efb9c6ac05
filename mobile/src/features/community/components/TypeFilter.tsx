import { POST_TYPES } from '@sunpatch/rules/community/posts';
import type { PostType } from '@sunpatch/rules/community/posts';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { Inline } from '@/components/layout/Stack';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import type { SheetChoice } from '@/components/modal/ChoiceSheet';
import { corner, glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { usePreference } from '@/sync';

import { TYPE_LOOKS } from '../looks';

type Props = { value: PostType | undefined; onChange: (type?: PostType) => void };

export function TypeFilter({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const mute = usePreference('mute_memorial_posts');
  const [isSheetOpen, setSheetOpen] = useState(false);
  const getTypeLabel = (type?: PostType): string =>
    type ? t(`community.type.${type}`) : t('community.hub.allTypes');

  const choices: SheetChoice[] = [
    ...[undefined, ...POST_TYPES].map((type): SheetChoice => ({
      glyph: type ? TYPE_LOOKS[type].glyph : 'albums-outline',
      title: getTypeLabel(type),
      chosen: type === value,
      onPress: () => onChange(type),
    })),
    {
      glyph: mute.enabled ? 'eye-outline' : 'eye-off-outline',
      title: mute.enabled ? t('community.hub.unmute') : t('community.hub.mute'),
      detail: mute.enabled ? null : t('community.hub.muteHint'),
      onPress() {
        if (value === 'memorial' && !mute.enabled) onChange();
        return mute.set(!mute.enabled);
      },
    },
  ];

  return (
    <Inline spread wrap gap="hair" style={styles.row}>
      <Copy variant="strong">{t('community.hub.order')}</Copy>
      <Touch
        aria-label={t('community.hub.chooseType', { type: getTypeLabel(value) })}
        onPress={() => setSheetOpen(true)}
        style={styles.button}
      >
        <Copy variant="label" color={palette.link}>
          {getTypeLabel(value)}
        </Copy>
        <Glyph name="chevron-down" size={glyphSize.small} color={palette.link} />
      </Touch>
      {isSheetOpen && (
        <ChoiceSheet
          title={t('community.hub.types')}
          choices={choices}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Cancels the list header's padding, since the button's touch target adds its own.
  row: { marginTop: -space.tight, marginBottom: -space.medium },
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    borderRadius: corner.tick,
  },
});
