import { TOP_SCORE } from '@sunpatch/rules/assessments/scoring';
import type { ScoreItem } from '@sunpatch/rules/assessments/scoring';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Problem } from '@/components/form/FieldFrame';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';

import { ScoreSlider } from './ScoreSlider';

type Props = { control: Control<ContentOf<'assessment'>>; item: ScoreItem };

type ViewProps = {
  item: ScoreItem;
  score: number | undefined;
  errorMessage: string | undefined;
  onChange: (score: number) => void;
};

// Memoized, because `useController` re-renders every field twice during a submit.
const ScoreCardView = memo(function ScoreCardView({
  item,
  score,
  errorMessage,
  onChange,
}: ViewProps): ReactNode {
  const { t } = useTranslation();
  const name = t(`scoreItems.${item}.name`);

  return (
    <Card>
      <Stack gap="tight">
        <Inline spread>
          <Copy variant="heading" role="heading">
            {name}
          </Copy>
          <Copy
            aria-hidden
            variant="title"
            whole
            color={score === undefined ? palette.quiet : palette.link}
          >
            {score ?? '–'}
          </Copy>
        </Inline>
        <Copy variant="quiet">{t(`scoreItems.${item}.prompt`)}</Copy>
        <ScoreSlider label={name} score={score} onChange={onChange} />
        <Inline spread>
          <Copy variant="small">
            {t('assessment.end', { score: 0, word: t(`scoreItems.${item}.low`) })}
          </Copy>
          <Copy variant="small">
            {t('assessment.end', { score: TOP_SCORE, word: t(`scoreItems.${item}.high`) })}
          </Copy>
        </Inline>
        <Problem message={errorMessage} />
      </Stack>
    </Card>
  );
});

export function ScoreCard({ control, item }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: `scores.${item}` });
  return (
    <ScoreCardView
      item={item}
      score={field.value ?? undefined}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
