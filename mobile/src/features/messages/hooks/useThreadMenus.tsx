import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { ReportTarget } from '@sunpatch/rules/moderation/reports';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import type { SheetChoice } from '@/components/modal/ChoiceSheet';
import { useSafetyChoices } from '@/features/safety';

import type { Line } from './useLines';

type Menu = { title: string; choices: SheetChoice[] };

type ThreadMenus = {
  openForConversation: () => void;
  openForMessage: (messageId: string) => void;
  sheets: ReactNode;
};

export function useThreadMenus({ member, blocked }: Conversation, lines: Line[]): ThreadMenus {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { choicesFor, reportSheet } = useSafetyChoices();
  const [menu, setMenu] = useState<Menu | null>(null);
  const { id: memberId, displayName: name } = member;

  const safetyFor = (targetType: ReportTarget['targetType'], targetId: string): SheetChoice[] =>
    choicesFor({ targetType, targetId }, { ...member, blocked });

  // Their newest message shows a moderator what led up to it, which their profile would not.
  function safetyForConversation(): SheetChoice[] {
    const newest = lines.filter(({ delivery }) => delivery === 'received').at(-1);
    if (!newest) return memberId ? safetyFor('profile', memberId) : [];
    const [report, ...others] = safetyFor('message', newest.id);
    return [{ ...report!, detail: t('messages.reportHint') }, ...others];
  }

  function openForConversation(): void {
    const choices = safetyForConversation();
    if (memberId) {
      choices.unshift({
        glyph: 'person-outline',
        title: t('messages.viewProfile'),
        onPress: () => navigation.navigate('MemberProfile', { memberId }),
      });
    }
    setMenu({ title: name, choices });
  }

  return {
    openForConversation,
    openForMessage: (id) =>
      setMenu({ title: t('messages.messageFrom', { name }), choices: safetyFor('message', id) }),
    sheets: (
      <>
        {menu && <ChoiceSheet {...menu} onClose={() => setMenu(null)} />}
        {reportSheet}
      </>
    ),
  };
}
