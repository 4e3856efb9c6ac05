import { lastDays } from '@sunpatch/rules/days';
import type { DayRange } from '@sunpatch/rules/days';
import { findRangeProblem } from '@sunpatch/rules/reports/range';
import { isReportEmpty } from '@sunpatch/rules/reports/vetReport';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Waiting } from '@/components/common/Waiting';
import { Page } from '@/components/layout/Page';
import { VetQuestionsCard } from '@/features/decisions';
import { useScheduleWords } from '@/features/medicines';
import { PetGone, PetSwitch, usePet } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { usePdfExport } from '@/features/printing';
import { useToday } from '@/hooks/useClock';
import type { StackProps } from '@/types/routes';

import { RangeFields } from '../components/RangeFields';
import { ReportPreview } from '../components/ReportPreview';
import { useShareCsv } from '../hooks/useShareCsv';
import { useVetReport } from '../hooks/useVetReport';
import { buildReportDocument } from '../pdf/reportDocument';

const DEFAULT_DAY_COUNT = 30;

type Props = { pet: HeldPet; onSelectPet: (petId: string) => void };

function PetReport({ pet, onSelectPet }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const exportPdf = usePdfExport();
  const shareCsv = useShareCsv();
  const formatSchedule = useScheduleWords();
  const [selectedRange, setSelectedRange] = useState<DayRange>();

  const lastDay = pet.passedOn ?? today;
  const defaultRange = lastDays(DEFAULT_DAY_COUNT, lastDay);
  const range = selectedRange ?? defaultRange;
  const isRangeValid = findRangeProblem(range, today) === null;
  // An invalid range can span years, so it is never loaded.
  const loadedReport = useVetReport(pet, isRangeValid ? range : defaultRange);
  const report = isRangeValid ? loadedReport : undefined;

  async function sharePdf(): Promise<void> {
    if (!report) return;
    await exportPdf((context) => buildReportDocument(context, { pet, report, formatSchedule }));
  }

  return (
    <Page
      title={t('report.title')}
      footer={
        <>
          <ActionButton
            glyph="share-outline"
            label={t('printing.share')}
            disabled={!report || isReportEmpty(report)}
            onPress={sharePdf}
          />
          <ActionButton
            variant="link"
            label={t('report.shareCsv')}
            disabled={!report || report.trend.entries.length === 0}
            onPress={() => shareCsv(pet, range)}
          />
        </>
      }
    >
      <PetSwitch pet={pet} onChoose={onSelectPet} />
      <Copy variant="quiet">{t('report.intro')}</Copy>
      <RangeFields range={range} lastDay={lastDay} onChange={setSelectedRange} />
      {report && <ReportPreview report={report} />}
      {isRangeValid && !report && <Waiting />}
      <VetQuestionsCard petId={pet.id} />
    </Page>
  );
}

export function VetReportScreen({ route, navigation }: StackProps<'VetReport'>): ReactNode {
  const pet = usePet(route.params.petId);
  if (!pet) return <PetGone />;
  return (
    <PetReport key={pet.id} pet={pet} onSelectPet={(petId) => navigation.setParams({ petId })} />
  );
}
