import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/measures';
import type { Tone } from '@/constants/palette';

import { ActionButton } from './ActionButton';
import { Copy } from './Copy';
import { Disc } from './Disc';
import type { GlyphName } from './Glyph';

type Props = {
  glyph: GlyphName;
  title: string;
  body: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
};

/** An empty or failed state: what happened, and what to do next. */
export function BlankSlate({ glyph, title, body, tone, action, children }: Props): ReactNode {
  return (
    <View style={styles.slate}>
      <Disc glyph={glyph} size={88} tone={tone} />
      <Copy variant="title" role="heading" centered>
        {title}
      </Copy>
      <Copy variant="quiet" centered>
        {body}
      </Copy>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    paddingHorizontal: space.side,
    paddingVertical: space.panel,
  },
  action: { alignSelf: 'stretch', marginTop: space.small },
});
