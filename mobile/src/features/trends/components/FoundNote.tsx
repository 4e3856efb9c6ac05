import type { ScoredDay } from '@sunpatch/rules/assessments/kind';
import { markMatches } from '@sunpatch/rules/trends/noteSearch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Inline } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { StatusTag } from '@/features/assessments';
import { useFormats } from '@/hooks/useFormats';

type Props = { entry: ScoredDay; query: string; onPress: () => void };

export function FoundNote({ entry: { day, dayStatus, note }, query, onPress }: Props): ReactNode {
  const formats = useFormats();
  return (
    <Card testID="found-note" onPress={onPress} style={styles.note}>
      <Inline spread wrap>
        <Copy variant="label">{formats.day(day, 'full')}</Copy>
        <StatusTag status={dayStatus} />
      </Inline>
      <Copy>
        {markMatches(note ?? '', query).map(({ text, isMatch }, index) => (
          <Copy key={index} bold={isMatch} style={isMatch && styles.match}>
            {text}
          </Copy>
        ))}
      </Copy>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: space.side, marginBottom: space.medium },
  match: { backgroundColor: palette.yellow },
});
