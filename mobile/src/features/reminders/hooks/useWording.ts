import type { Reminder } from '@sunpatch/rules/plan/reminder';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePets } from '@/features/pets';
import type { LocalReminder } from '@/services/push/PushGateway';

import { linkOf } from './useOpenLink';

export function useWording(): (reminder: Reminder) => LocalReminder {
  const { t } = useTranslation();
  const pets = usePets();
  return useCallback(
    (reminder) => {
      const { id, at, kind, petId, subject } = reminder;
      const name = pets.find((pet) => pet.id === petId)?.name;
      const values = { name, subject, context: name ? undefined : ('noPet' as const) };
      return {
        id,
        at,
        title: t(`reminders.titles.${kind}`, values),
        body: t(`reminders.bodies.${kind}`, values),
        link: linkOf(reminder),
        petId,
      };
    },
    [t, pets],
  );
}
