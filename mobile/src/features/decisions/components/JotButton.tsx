import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';

import { EditButton } from './EditButton';
import { JotSheet } from './JotSheet';

/** Opens the sheet: a pencil beside a jotting, or an "Add" button without one. */
export function JotButton(props: Omit<ComponentProps<typeof JotSheet>, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      {props.jotting ? (
        <EditButton text={props.jotting.text} onPress={() => setOpen(true)} />
      ) : (
        <ActionButton
          small
          variant="outline"
          glyph="add"
          label={t(`jotting.${props.kind}.add`)}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <JotSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
