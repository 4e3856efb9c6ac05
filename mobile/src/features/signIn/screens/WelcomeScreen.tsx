import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/common/ActionButton';
import { Inline } from '@/components/layout/Stack';
import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import type { StackProps } from '@/types/routes';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { WelcomeHero } from '../components/WelcomeHero';

// Keeps the hint and the button below the field clear of the keyboard.
const KEYBOARD_BOTTOM_OFFSET = leastHeight.button * 2.5;

export function WelcomeScreen({ navigation }: StackProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      <WelcomeHero />
      <View style={[styles.panel, { paddingBottom: insets.bottom + space.wide }]}>
        {sent ? (
          <CodeStep email={email} onChangeEmail={() => setStep({ email, sent: false })} />
        ) : (
          <EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
        )}
        <Inline wrap gap="wide" style={styles.links}>
          <ActionButton
            variant="link"
            label={t('common.getHelp')}
            onPress={() => navigation.navigate('Help')}
          />
          <ActionButton
            variant="link"
            label={t('ownData.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Inline>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.card },
  content: { flexGrow: 1 },
  links: { justifyContent: 'center', rowGap: 0 },
  panel: {
    gap: space.medium,
    padding: space.panel,
    backgroundColor: palette.page,
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
    boxShadow: `0 -4px 20px ${palette.shadow}`,
  },
});
