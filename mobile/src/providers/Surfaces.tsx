import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FaultBoundary } from '@/components/common/FaultBoundary';
import { ModalProvider } from '@/components/modal/Confirm';
import { ToastProvider } from '@/components/modal/ToastProvider';
import { palette } from '@/constants/palette';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

/** Screens, sheets, dialogs and toasts. Made afresh for each member, so that none carries over. */
export function Surfaces({ notice, children }: PropsWithChildren<{ notice?: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <ToastProvider first={notice}>
      <FaultBoundary>
        <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('common.appName') }}>
          <ModalProvider>{children}</ModalProvider>
        </NavigationContainer>
      </FaultBoundary>
    </ToastProvider>
  );
}
