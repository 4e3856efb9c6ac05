import type { Operator } from '@sunpatch/rules/accounts/ownData';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useToast } from '@/hooks/useToast';
import { serverApi } from '@/services/api/serverApi';
import { useSavedCopy } from '@/services/api/useSavedCopy';

const { useOperatorQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    operator: build.query<Operator, void>({ query: () => ({ url: '/operator' }) }),
  }),
});

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { data, refetch } = useOperatorQuery();
  const operator = useSavedCopy('operator', data);

  async function write(): Promise<void> {
    const email = (operator ?? (await refetch().unwrap())).contactEmail;
    await openURL(`mailto:${email}`).catch(() => toast(t('settings.noMailApp', { email })));
  }

  return (
    <ListRow
      glyph="mail-outline"
      title={t('settings.contact')}
      detail={operator?.contactEmail}
      onPress={write}
    />
  );
}
