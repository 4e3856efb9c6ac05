import type { ReactNode } from 'react';

import { Glyph } from '@/components/common/Glyph';
import { ListRow } from '@/components/common/ListRow';
import type { ListRowProps } from '@/components/common/ListRow';
import { palette } from '@/constants/palette';

import { Sheet } from './Sheet';

export type SheetChoice = Pick<
  ListRowProps,
  'title' | 'detail' | 'glyph' | 'leading' | 'destructive'
> & {
  onPress: () => unknown;
  /** Set it, true or false, on the rows of a list from which one is chosen. */
  chosen?: boolean;
};

type Props = { title: string; choices: SheetChoice[]; onClose: () => void };

/** A menu, or a list to choose from. It closes when a row is pressed. */
export function ChoiceSheet({ title, choices, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(({ chosen, onPress, ...row }, index) => (
        <ListRow
          key={index}
          {...row}
          role={chosen === undefined ? 'button' : 'radio'}
          aria-checked={chosen}
          trailing={chosen ? <Glyph name="checkmark" color={palette.link} /> : null}
          onPress={() => {
            onClose();
            return onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
