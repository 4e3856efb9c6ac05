import { LEAST_CHARACTERS, MOST_POST_PHOTOS, POST_TYPES } from '@sunpatch/rules/community/posts';
import type { PostContent, PostType } from '@sunpatch/rules/community/posts';
import { CONDITIONS } from '@sunpatch/rules/conditions';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { Pet } from '@sunpatch/rules/pets/pet';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/features/photos';
import { useProfile } from '@/services/session/hooks';

type Props = { control: Control<PostContent>; pets: readonly Pet[] };

export function PostFields({ control, pets }: Props): ReactNode {
  const { t } = useTranslation();
  const { isExpert } = useProfile();
  const type: PostType | undefined = useWatch({ control, name: 'type' });
  const types = POST_TYPES.filter((each) => isExpert || each !== 'expert_tip');

  return (
    <>
      <ChipField
        control={control}
        name="type"
        label={t('compose.type')}
        hint={type && t(`community.typeHint.${type}`)}
        options={types.map((value) => ({ value, label: t(`community.type.${value}`) }))}
      />
      <ChipField
        control={control}
        name="condition"
        label={t('compose.condition')}
        options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('compose.postTitle')}
        placeholder={t('compose.atLeast', { least: LEAST_CHARACTERS.title })}
        most={MOST_CHARACTERS.title}
      />
      <TextField
        control={control}
        name="body"
        label={t('compose.body')}
        placeholder={t('compose.atLeast', { least: LEAST_CHARACTERS.body })}
        most={MOST_CHARACTERS.postBody}
        lines={6}
      />
      <PhotoField
        control={control}
        name="photoKeys"
        label={t('compose.photos')}
        maxCount={MOST_POST_PHOTOS}
      />
      {pets.length > 0 && (
        <ChipField
          control={control}
          name="petId"
          label={t('compose.pet')}
          hint={t('compose.petHint')}
          options={[
            { value: null, label: t('compose.noPet') },
            ...pets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </>
  );
}
