import { paperFor, roomOn } from '@sunpatch/rules/printing/paper';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useDevice } from '@/services/device/DeviceServices';
import { safeFileName } from '@/utils/fileName';

import { wholeDocument } from '../document';
import type { Press, Printout } from '../types';

/** Sets pages on the paper of the member's region, and shares them as a PDF. */
export function usePress(): Press & { share: (printout: Printout) => Promise<void> } {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { printer } = useDevice();
  const paper = paperFor(formats.region);

  const share = (printout: Printout): Promise<void> =>
    printer.sharePdf({
      name: safeFileName(printout.title, 'pdf'),
      html: wholeDocument(printout, paper),
      paper,
    });

  return { t, formats, today, room: roomOn(paper), share };
}
