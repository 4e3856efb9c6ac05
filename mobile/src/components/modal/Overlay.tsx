import { createContext, useEffect, useRef, useState } from 'react';
import type { Dispatch, PropsWithChildren, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProvided } from '@/utils/contexts';

type Props = PropsWithChildren<{
  role: 'dialog' | 'alertdialog';
  label: string;
  onClose: () => void;
  /** Where the panel sits in the screen. */
  placement: StyleProp<ViewStyle>;
  panel: StyleProp<ViewStyle>;
}>;

const CountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets and dialogs above its children, and puts those out of reach while one is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <CountContext value={setOpenCount}>
      <Portal.Host>
        <View
          inert={openCount > 0}
          aria-hidden={openCount > 0}
          collapsable={false}
          style={styles.behind}
        >
          {children}
        </View>
      </Portal.Host>
    </CountContext>
  );
}

function Panel({ role, label, onClose, children }: Omit<Props, 'placement' | 'panel'>): ReactNode {
  const setOpenCount = useProvided(CountContext);
  const view = useRef<View>(null);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    view.current?.focus();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  return (
    <View
      ref={view}
      role={role}
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onKeyUp={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
      style={styles.panel}
    >
      {children}
    </View>
  );
}

/** Open for as long as it is rendered. */
export function Overlay({ placement, panel, ...rest }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={rest.onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={placement}
        contentContainerStyle={[styles.surface, panel]}
      >
        <Panel {...rest} />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1 },
  surface: { flexShrink: 1 },
  panel: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
