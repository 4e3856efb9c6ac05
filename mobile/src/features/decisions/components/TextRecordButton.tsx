import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';

import { EditButton } from './EditButton';
import { TextRecordSheet } from './TextRecordSheet';

type Props = Omit<ComponentProps<typeof TextRecordSheet>, 'onClose'>;

/** Opens `TextRecordSheet` from an edit button if `record` is given, otherwise from an add button. */
export function TextRecordButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {props.record ? (
        <EditButton text={props.record.text} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <ActionButton
          small
          variant="outline"
          glyph="add"
          label={t(`jotting.${props.kind}.add`)}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <TextRecordSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
