import { readingMinutes } from '@sunpatch/rules/plan/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import { GuidanceWait } from '@/features/guidance';
import { usePinAction } from '@/features/pins';
import type { StackProps } from '@/types/routes';

import { CATEGORY_LOOKS } from '../categoryLooks';
import { ArticleBody } from '../components/ArticleBody';
import { ArticleRow } from '../components/ArticleRow';
import { useArticles } from '../hooks/useArticles';

export function ArticleScreen({ route, navigation }: StackProps<'Article'>): ReactNode {
  const { t } = useTranslation();
  const articles = useArticles();
  const pin = usePinAction('resource', route.params.id);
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

  const { category, title, summary, body, order } = article;
  const isCare = category === 'care';
  const next = articles.find((each) => each.category === category && each.order > order);
  return (
    <Page title={t('plan.sections.resources')} actions={[pin]}>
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
          {isCare && (
            <Tag
              tone="blue"
              glyph="information-circle-outline"
              label={t('common.generalGuidance')}
            />
          )}
        </Inline>
      </Stack>
      <ArticleBody body={body} tone={CATEGORY_LOOKS[category].tone} />
      <Card title={t('resources.more')}>
        {next && <ArticleRow id={next.id} />}
        <ListRow
          glyph="call-outline"
          title={t(isCare ? 'common.getHelp' : 'resources.talk')}
          detail={t(`resources.helpDetail.${category}`)}
          onPress={() => navigation.navigate('Help', isCare ? undefined : { topic: 'grief' })}
        />
      </Card>
    </Page>
  );
}
