import type { ReportTarget } from '@sunpatch/rules/moderation/reports';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetChoice } from '@/components/modal/ChoiceSheet';

import { ReportSheet } from '../components/ReportSheet';
import { useBlocking } from './useBlocking';

type Author = { id: string | null; displayName: string; blocked?: boolean };

type SafetyChoices = {
  /** Report, and Block or Unblock, as rows for a `ChoiceSheet`. */
  choicesFor: (target: ReportTarget, author: Author, onBlocked?: () => void) => SheetChoice[];
  /** Render it outside the menu, which closes as this opens. */
  reportSheet: ReactNode;
};

export function useSafetyChoices(): SafetyChoices {
  const { t } = useTranslation();
  const { block, unblock } = useBlocking();
  const [reported, setReported] = useState<ReportTarget | null>(null);

  return {
    reportSheet: reported && <ReportSheet {...reported} onClose={() => setReported(null)} />,
    choicesFor(target, { id, displayName, blocked }, onBlocked) {
      const report: SheetChoice = {
        glyph: 'flag-outline',
        title: t('safety.report.action'),
        onPress: () => setReported(target),
      };
      if (id === null) return [report];
      const member = { id, displayName };
      return [
        report,
        {
          glyph: 'ban-outline',
          title: blocked ? t('safety.block.undo') : t('safety.block.action'),
          destructive: !blocked,
          onPress: async () => (blocked ? unblock(member) : (await block(member)) && onBlocked?.()),
        },
      ];
    },
  };
}
