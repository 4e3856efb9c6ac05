import { useNavigation } from '@react-navigation/native';
import type { ViewedProfile } from '@sunpatch/rules/community/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Inline, Stack } from '@/components/layout/Stack';
import { InitialDisc } from '@/features/members';
import { HiddenTag, useBlocking } from '@/features/safety';
import { useProfile } from '@/services/session/hooks';

type Props = { member: ViewedProfile };

function MainAction({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unblock } = useBlocking();
  const isOwn = useProfile().id === member.id;

  if (!isOwn && !member.blocked) {
    return (
      <ActionButton
        glyph="chatbubbles-outline"
        label={t('community.member.message')}
        onPress={() => navigation.navigate('Conversation', { memberId: member.id })}
      />
    );
  }
  return (
    <>
      <Copy variant="quiet">
        {isOwn
          ? t('community.member.own')
          : t('community.member.blocked', { name: member.displayName })}
      </Copy>
      <ActionButton
        small
        variant="outline"
        label={isOwn ? t('community.member.edit') : t('safety.block.undo')}
        onPress={() => (isOwn ? navigation.navigate('EditProfile') : unblock(member))}
      />
    </>
  );
}

export function MemberCard({ member }: Props): ReactNode {
  const { t } = useTranslation();
  const own = useProfile();
  const isOwnAndHidden = own.id === member.id && own.hidden;

  return (
    <Card tone="outline">
      <Stack gap="medium">
        <Inline gap="medium">
          <InitialDisc member={member} size={64} />
          <Stack gap="hair" fill>
            <Copy variant="title" role="heading">
              {member.displayName}
            </Copy>
            {member.stage && <Copy variant="quiet">{t(`stages.${member.stage}`)}</Copy>}
          </Stack>
        </Inline>
        {member.bio && <Copy variant="reading">{member.bio}</Copy>}
        {(member.isExpert || isOwnAndHidden || member.conditions.length > 0) && (
          <Inline wrap gap="tight">
            {member.isExpert && <Tag tone="blue" glyph="ribbon" label={t('safety.expert')} />}
            {isOwnAndHidden && <HiddenTag />}
            {member.conditions.map((condition) => (
              <Tag key={condition} label={t(`conditions.${condition}`)} />
            ))}
          </Inline>
        )}
        <MainAction member={member} />
      </Stack>
    </Card>
  );
}
