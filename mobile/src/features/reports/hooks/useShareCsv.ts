import { withinRange } from '@sunpatch/rules/days';
import type { DayRange } from '@sunpatch/rules/days';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { scoreTableCsv } from '@sunpatch/rules/reports/scoreTable';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceServices';
import { useSync } from '@/sync';
import { safeFileName } from '@/utils/fileName';

export function useShareCsv(): (pet: Pet, range: DayRange) => Promise<void> {
  const { t } = useTranslation();
  const { files } = useDevice();
  const sync = useSync();

  return async ({ id: petId, name }, range) => {
    const entries = withinRange(await sync.read('assessment', { petId, ...range }), range);
    await files.shareText({
      name: safeFileName(t('report.fileName', { name, ...range }), 'csv'),
      mimeType: 'text/csv',
      text: scoreTableCsv(name, entries, {
        columns: t('report.columns', { returnObjects: true }),
        item: (item) => t('report.itemColumn', { item: t(`scoreItems.${item}.name`) }),
        status: (status) => t(`statuses.${status}`),
      }),
    });
  };
}
