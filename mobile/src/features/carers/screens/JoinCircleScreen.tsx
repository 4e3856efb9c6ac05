import { inviteAnswerSchema } from '@sunpatch/rules/circle/invites';
import type { Pet } from '@sunpatch/rules/pets/pet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Disc } from '@/components/common/Disc';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { useChosenPet } from '@/features/pets';
import { ConnectionCallout } from '@/features/remote';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useToast } from '@/hooks/useToast';
import { useMemberTools } from '@/services/session/hooks';
import { useSync } from '@/sync';
import type { StackProps } from '@/types/routes';

const TERMS = [
  { term: 'shared', glyph: 'people-outline' },
  { term: 'private', glyph: 'lock-closed-outline' },
  { term: 'stays', glyph: 'paw-outline' },
] as const;

export function JoinCircleScreen({ navigation }: StackProps<'JoinCircle'>): ReactNode {
  const { t } = useTranslation();
  const { client } = useMemberTools();
  const sync = useSync();
  const toast = useToast();
  const [, choosePet] = useChosenPet();
  const form = useCheckedForm(inviteAnswerSchema, { code: '' });

  async function join(answer: { code: string }): Promise<void> {
    const { data: pet } = await client.post<Pet>('/invites/accept', answer);
    choosePet(pet.id);
    await sync.exchange();
    navigation.popTo('Tabs', { screen: 'Today' });
    toast(t('circle.joined', { name: pet.name }));
  }

  return (
    <Page
      title={t('circle.joinWithCode')}
      footer={<SubmitButton besideFields form={form} label={t('circle.join')} onSave={join} />}
    >
      <ConnectionCallout offlineMessage={t('circle.joinOffline')} />
      <Stack gap="hair">
        <Copy variant="heading" role="heading">
          {t('circle.joinHeading')}
        </Copy>
        <Copy variant="quiet">{t('circle.joinBody')}</Copy>
      </Stack>
      <TextField
        control={form.control}
        name="code"
        label={t('circle.code')}
        hint={t('circle.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Card title={t('circle.beforeJoining')}>
        <Stack gap="medium">
          {TERMS.map(({ term, glyph }) => (
            <Inline key={term} gap="medium" style={styles.term}>
              <Disc glyph={glyph} />
              <Copy fill>{t(`circle.terms.${term}`)}</Copy>
            </Inline>
          ))}
        </Stack>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ term: { alignItems: 'flex-start' } });
