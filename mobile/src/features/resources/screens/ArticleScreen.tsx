import { readingMinutes } from '@sunpatch/rules/plan/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import { GuidanceWait } from '@/features/guidance';
import { usePinAction } from '@/features/pins';
import type { StackProps } from '@/types/routes';

import { CATEGORY_LOOKS } from '../categoryLooks';
import { ArticleBody } from '../components/ArticleBody';
import { ArticleLinks } from '../components/ArticleLinks';
import { useArticles } from '../hooks/useArticles';

export function ArticleScreen({ route }: StackProps<'Article'>): ReactNode {
  const { t } = useTranslation();
  const articles = useArticles();
  const pinAction = usePinAction('resource', route.params.id);
  const article = articles?.find(({ id }) => id === route.params.id);

  if (!articles || !article) {
    return (
      <Page title={t('plan.sections.resources')}>
        {articles ? (
          <BlankSlate glyph="book-outline" title={t('plan.gone')} body={t('plan.goneBody')} />
        ) : (
          <GuidanceWait />
        )}
      </Page>
    );
  }

  const { category, title, summary, body } = article;
  return (
    <Page title={t('plan.sections.resources')} actions={[pinAction]}>
      <Stack>
        <Copy variant="display" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Copy>
        <Copy variant="reading" color={palette.quiet}>
          {summary}
        </Copy>
        <Inline wrap>
          <Tag
            glyph="time-outline"
            label={t('resources.readingTime', { count: readingMinutes(body) })}
          />
          {category === 'care' && (
            <Tag
              tone="blue"
              glyph="information-circle-outline"
              label={t('common.generalGuidance')}
            />
          )}
        </Inline>
      </Stack>
      <ArticleBody body={body} tone={CATEGORY_LOOKS[category].tone} />
      <ArticleLinks article={article} />
    </Page>
  );
}
