import { Component } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from './BlankSlate';

export function FaultSlate({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankSlate
      glyph="bandage-outline"
      title={t('common.faultTitle')}
      body={t('common.faultBody')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

export class FaultBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <FaultSlate onRetry={() => this.setState({ failed: false })} />;
  }
}
