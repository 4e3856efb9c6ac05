import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';

const PROMPT_KEYS = [
  'firstMeeting',
  'ordinaryDay',
  'laughter',
  'favouritePlace',
  'secret',
  'support',
  'gratitude',
] as const;

/** Shows one writing prompt, with a button that cycles to the next. */
export function WritingPrompt({ petName }: { petName: string }): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  return (
    <Callout
      glyph="leaf-outline"
      tone="remembered"
      message={t(`tribute.prompts.${PROMPT_KEYS[index]!}`, { name: petName })}
      action={{
        label: t('tribute.nextPrompt'),
        onPress: () => setIndex((index + 1) % PROMPT_KEYS.length),
      }}
    />
  );
}
