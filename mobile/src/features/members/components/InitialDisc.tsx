import { initialOf } from '@sunpatch/rules/community/initial';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Disc } from '@/components/common/Disc';
import { corner, leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';

type Props = { member: { id: string | null; displayName: string | null }; size?: number };

/** Stands in for a member's picture. The name is always written beside it. */
export function InitialDisc({ member, size = leastHeight.touch }: Props): ReactNode {
  if (!member.id || !member.displayName)
    return <Disc glyph="person-outline" tone="blue" size={size} />;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Copy
        bold
        allowFontScaling={false}
        color={palette.link}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initialOf(member.displayName)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.softBlue,
    borderRadius: corner.round,
  },
});
