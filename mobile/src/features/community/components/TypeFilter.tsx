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

type Props = { chosen: PostType | undefined; onChoose: (type?: PostType) => void };

export function TypeFilter({ chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const mute = usePreference('mute_memorial_posts');
  const [isChoosing, setChoosing] = useState(false);
  const nameOf = (type?: PostType): string =>
    type ? t(`community.type.${type}`) : t('community.hub.allTypes');

  const choices: SheetChoice[] = [
    ...[undefined, ...POST_TYPES].map((type): SheetChoice => ({
      glyph: type ? TYPE_LOOKS[type].glyph : 'albums-outline',
      title: nameOf(type),
      chosen: type === chosen,
      onPress: () => onChoose(type),
    })),
    {
      glyph: mute.enabled ? 'eye-outline' : 'eye-off-outline',
      title: mute.enabled ? t('community.hub.unmute') : t('community.hub.mute'),
      detail: mute.enabled ? null : t('community.hub.muteHint'),
      onPress() {
        if (chosen === 'memorial' && !mute.enabled) onChoose();
        return mute.set(!mute.enabled);
      },
    },
  ];

  return (
    <Inline spread wrap gap="hair" style={styles.row}>
      <Copy variant="strong">{t('community.hub.order')}</Copy>
      <Touch
        aria-label={t('community.hub.chooseType', { type: nameOf(chosen) })}
        onPress={() => setChoosing(true)}
        style={styles.opener}
      >
        <Copy variant="label" color={palette.link}>
          {nameOf(chosen)}
        </Copy>
        <Glyph name="chevron-down" size={glyphSize.small} color={palette.link} />
      </Touch>
      {isChoosing && (
        <ChoiceSheet
          title={t('community.hub.types')}
          choices={choices}
          onClose={() => setChoosing(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.side },
  opener: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    borderRadius: corner.tick,
  },
});
