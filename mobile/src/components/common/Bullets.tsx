import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline, Stack } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import type { TypeStep } from '@/constants/typeScale';

import { Copy } from './Copy';

type Props = { points: readonly ReactNode[]; variant?: TypeStep; color?: string };

export function Bullets({ points, variant, color = palette.link }: Props): ReactNode {
  return (
    <Stack role="list">
      {points.map((point, index) => (
        <Inline key={index} role="listitem" gap="medium" style={styles.point}>
          <Copy aria-hidden variant={variant} bold whole color={color}>
            •
          </Copy>
          <Copy variant={variant} fill selectable>
            {point}
          </Copy>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start', paddingLeft: space.tight },
});
