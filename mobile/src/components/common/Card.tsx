import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { Inline } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';
import { tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';

import { ActionButton } from './ActionButton';
import { Copy } from './Copy';
import { Touch } from './Touch';

type Props = Pick<ViewProps, 'style' | 'children' | 'testID' | 'aria-label'> & {
  tone?: Tone;
  title?: string;
  /** A link beside the title, such as "See all". */
  action?: { label: string; onPress: () => unknown; 'aria-label'?: string };
  /** Makes the whole card one button, which then can't hold others. */
  onPress?: () => unknown;
};

export function toneStyle(tone: Tone): ViewStyle {
  return { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
}

export function Card({
  tone = 'plain',
  title,
  action,
  onPress,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const frame = [styles.card, toneStyle(tone), style];
  const content = (
    <>
      {title !== undefined && (
        <Inline spread wrap>
          <Copy variant="heading" role={onPress ? undefined : 'heading'}>
            {title}
          </Copy>
          {action && <ActionButton {...action} variant="link" style={styles.action} />}
        </Inline>
      )}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touch {...rest} onPress={onPress} style={frame}>
        {content}
      </Touch>
    );
  }
  return (
    <View {...rest} style={frame}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, padding: space.card, borderWidth: 1, borderRadius: corner.card },
  action: { marginVertical: -space.small, marginRight: -space.tight },
});
