import { createContext, useCallback, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useProvided } from '@/utils/contexts';

import { Overlay } from './Overlay';

type Question = {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};
type Asked = Question & { answer: (confirmed: boolean) => void };
type Ask = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Ask | null>(null);

/** Asks in a dialog, and resolves to whether the member agreed. */
export function useConfirm(): Ask {
  return useProvided(ConfirmContext);
}

function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: Asked): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * 0.8;
  return (
    <Overlay
      role="alertdialog"
      label={title}
      onClose={() => answer(false)}
      placement={styles.placement}
      panel={styles.panel}
    >
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.body}>
        <Copy variant="title" role="heading">
          {title}
        </Copy>
        <Copy style={styles.words}>{body}</Copy>
        <ActionButton
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <ActionButton
          label={cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={() => answer(false)}
        />
      </ScrollView>
    </Overlay>
  );
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [asked, setAsked] = useState<Asked | null>(null);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        setAsked({
          ...question,
          answer(confirmed) {
            setAsked(null);
            resolve(confirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext value={ask}>
      {children}
      {asked && <ConfirmDialog {...asked} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  placement: { padding: space.wide },
  panel: { backgroundColor: palette.page, borderRadius: corner.sheet },
  body: { gap: space.small, padding: space.wide },
  words: { marginBottom: space.medium },
});
