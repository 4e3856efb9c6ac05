import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { Inline } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';
import type { HeldPet } from '@/features/pets';

import type { Slot } from '../hooks/useDosesOfDay';
import { RecordLine } from './RecordLine';

type Props = PropsWithChildren<{
  pet: HeldPet;
  of: Pick<Slot, 'name' | 'amount' | 'records'>;
  /** The dose, for screen readers. */
  named: string;
  tag?: ReactNode;
}>;

/** A medicine in the day's list, with what was recorded and then what can be. */
export function DoseTile({
  pet,
  of: { name, amount, records },
  named,
  tag,
  children,
}: Props): ReactNode {
  return (
    <Card tone="outline" testID="dose" style={styles.tile}>
      <Inline spread wrap style={styles.heading}>
        <Copy variant="strong">{name}</Copy>
        {tag}
        <PendingTag of={records.find(({ pending }) => pending)} />
      </Inline>
      {amount !== null && <Copy variant="quiet">{amount}</Copy>}
      {records.map((dose) => (
        <RecordLine key={dose.id} pet={pet} dose={dose} doseLabel={named} />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: 0,
    paddingHorizontal: space.medium,
    paddingTop: space.small,
    paddingBottom: space.hair,
    borderRadius: corner.input,
  },
  // As tall as a tag, so that the list doesn't jump when "Pending" comes and goes.
  heading: { minHeight: space.wide + space.hair, rowGap: space.hair },
});
