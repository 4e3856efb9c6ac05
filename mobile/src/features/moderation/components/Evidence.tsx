import type { TargetStanding } from '@sunpatch/rules/moderation/queue';
import type { ReportedContent } from '@sunpatch/rules/moderation/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { corner, space } from '@/constants/measures';
import { PostPhotos } from '@/features/community';

type Props = { caption: string; standing: TargetStanding; content: ReportedContent };

/** What was reported, whole, as it stood at the time. */
export function Evidence({ caption, standing, content }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, body, photoKeys = [], earlier = [] } = content;
  const name = standing.subject?.displayName ?? t('common.deletedMember');

  return (
    <Card tone="outline" style={styles.quote}>
      <Copy variant="tiny">{caption}</Copy>
      {earlier.map((message, index) => (
        <View key={index}>
          <Copy variant="small" bold>
            {message.fromSubject ? name : t('moderation.reporter')}
          </Copy>
          <Copy variant="quiet">{message.body}</Copy>
        </View>
      ))}
      <View>
        {earlier.length > 0 && <Copy variant="label">{t('moderation.reportedMessage')}</Copy>}
        {title && <Copy variant="strong">{title}</Copy>}
        <Copy selectable>{body ?? t('moderation.noBio')}</Copy>
      </View>
      <PostPhotos photoKeys={photoKeys} />
    </Card>
  );
}

const styles = StyleSheet.create({ quote: { padding: space.medium, borderRadius: corner.input } });
