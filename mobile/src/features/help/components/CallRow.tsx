import { buildTelUrl } from '@sunpatch/rules/plan/dialling';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { palette } from '@/constants/palette';
import { useToast } from '@/hooks/useToast';

type Props = { title: string; phone: string; detail?: string };

/** Dials `phone` on press, and displays it for manual dialling. */
export function CallRow({ title, phone, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const startCall = (): Promise<unknown> =>
    Linking.openURL(buildTelUrl(phone)).catch(() => toast(t('help.notCalled', { phone })));

  return (
    <ListRow
      glyph="call"
      title={title}
      detail={detail ? `${phone} · ${detail}` : phone}
      aria-label={t('help.callNamed', { title, phone })}
      accessibilityHint={detail}
      trailing={
        <Copy variant="label" whole color={palette.link}>
          {t('help.call')}
        </Copy>
      }
      onPress={startCall}
    />
  );
}
