import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import mark from '../../../assets/mark.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Image aria-hidden accessibilityLabel="" source={mark} style={{ width: size, height: size }} />
  );
}
