import type { Post } from '@sunpatch/rules/community/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/common/Tag';
import { Inline } from '@/components/layout/Stack';
import { HiddenTag } from '@/features/safety';

import { TYPE_LOOKS } from '../looks';

export function PostTags({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline wrap gap="tight">
      <Tag tone={TYPE_LOOKS[post.type].tone} label={t(`community.type.${post.type}`)} />
      <Tag label={t(`conditions.${post.condition}`)} />
      {post.hidden && <HiddenTag />}
    </Inline>
  );
}
