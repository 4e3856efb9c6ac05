import '@/i18n';

import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { ModalProvider } from '@/components/modal/Confirm';
import { ToastProvider } from '@/components/modal/ToastProvider';
import { createFormats, FormatsContext } from '@/hooks/useFormats';

const formats = createFormats({ region: 'US', weekStart: 0, uses24HourClock: false });

/** Renders one part of the app as a phone would, with its animations held still. */
export function renderPart(part) {
  jest.useFakeTimers();
  return render(
    <FormatsContext value={formats}>
      <PaperProvider>
        <ToastProvider>
          <ModalProvider>{part}</ModalProvider>
        </ToastProvider>
      </PaperProvider>
    </FormatsContext>,
  );
}
