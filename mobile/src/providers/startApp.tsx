import '@/i18n';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { MomentPickerContext } from '@/components/form/MomentField';
import { palette } from '@/constants/palette';
import { paperTheme } from '@/constants/paperTheme';
import { createFormats, FormatsContext } from '@/hooks/useFormats';
import { DeviceContext } from '@/services/device/DeviceServices';
import type { DeviceServices } from '@/services/device/DeviceServices';

import { SessionGate } from './SessionGate';

export function startApp(device: DeviceServices): void {
  const formats = createFormats(device.readLocale());

  function Sunpatch(): ReactNode {
    return (
      <DeviceContext value={device}>
        <FormatsContext value={formats}>
          <MomentPickerContext value={device.MomentPicker}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <PaperProvider theme={paperTheme}>
                    <StatusBar style="dark" />
                    <SessionGate />
                  </PaperProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </MomentPickerContext>
        </FormatsContext>
      </DeviceContext>
    );
  }

  void preventAutoHideAsync();
  void setBackgroundColorAsync(palette.page);
  registerRootComponent(Sunpatch);
}
