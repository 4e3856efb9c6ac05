import { useNavigation } from '@react-navigation/native';
import { thresholdOf } from '@sunpatch/rules/decisions/signs';
import type { Threshold } from '@sunpatch/rules/decisions/signs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { PendingTag } from '@/components/common/PendingTag';
import { Inline } from '@/components/layout/Stack';
import { OtherVersions } from '@/features/syncStatus';
import type { Saved } from '@/sync';

import { useWatchedCount } from '../hooks/useWatchedCount';
import { describeThreshold } from '../wording';
import { EditButton } from './EditButton';

type Props = { sign: Saved<'sign'>; readOnly: boolean };

function ThresholdRow({ sign, readOnly, threshold }: Props & { threshold: Threshold }): ReactNode {
  const { t } = useTranslation();
  const count = useWatchedCount(sign.petId)(threshold);
  return (
    <ListRow
      glyph="calendar-outline"
      title={describeThreshold(t, threshold)}
      detail={readOnly ? null : t('signs.soFar', { within: threshold.within, count })}
    />
  );
}

export function SignCard({ sign, readOnly }: Props): ReactNode {
  const navigation = useNavigation();
  const { id: signId, petId, text } = sign;
  const threshold = thresholdOf(sign);
  return (
    <>
      <Card tone="outline" testID="sign">
        <Inline>
          <Copy fill>{text}</Copy>
          <PendingTag of={sign} />
          {!readOnly && (
            <EditButton
              text={text}
              onPress={() => navigation.navigate('SignEditor', { petId, signId })}
            />
          )}
        </Inline>
        {threshold && <ThresholdRow sign={sign} readOnly={readOnly} threshold={threshold} />}
      </Card>
      <OtherVersions kind="sign" record={sign} readOnly={readOnly} />
    </>
  );
}
