import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { FaultSlate } from '@/components/common/FaultBoundary';
import { SignedOutStack } from '@/navigation/SignedOutStack';
import { useDevice } from '@/services/device/DeviceServices';
import { SessionControlsContext } from '@/services/session/hooks';

import { MemberApp } from './MemberApp';
import { Surfaces } from './Surfaces';
import { useSessionLifecycle } from './useSessionLifecycle';

const FONTS = { NotoSans_400Regular, NotoSans_500Medium, NotoSans_700Bold, ...Ionicons.font };

/** Holds the splash until fonts and storage are read, then shows the member's app or Welcome. */
export function SessionGate(): ReactNode {
  const { standing, notice, controls, reopen } = useSessionLifecycle(useDevice());
  const [hasFonts, fontFault] = useFonts(FONTS);
  const isReady = standing !== 'opening' && (hasFonts || fontFault !== null);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SessionControlsContext value={controls}>
      {typeof standing === 'object' ? (
        <MemberApp key={standing.tools.token} member={standing} />
      ) : (
        <Surfaces notice={notice}>
          {standing === 'failed' ? <FaultSlate onRetry={reopen} /> : <SignedOutStack />}
        </Surfaces>
      )}
    </SessionControlsContext>
  );
}
