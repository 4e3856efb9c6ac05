import { blocksOf } from '@sunpatch/rules/plan/resources';
import type { ArticleBlock } from '@sunpatch/rules/plan/resources';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Bullets } from '@/components/common/Bullets';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { space } from '@/constants/measures';
import { tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';

function withBold(text: string): ReactNode {
  return text.split('**').map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Copy key={index} variant="reading" bold>
        {run}
      </Copy>
    ),
  );
}

function Passage({ block, tone }: { block: ArticleBlock; tone: Tone }): ReactNode {
  if (block.type === 'list') {
    return (
      <Bullets points={block.points.map(withBold)} variant="reading" color={tones[tone].ink} />
    );
  }
  if (block.type === 'heading') {
    return (
      <Copy variant="title" role="heading" style={styles.heading}>
        {block.text}
      </Copy>
    );
  }
  const paragraph = (
    <Copy variant="reading" selectable>
      {withBold(block.text)}
    </Copy>
  );
  return block.type === 'aside' ? <Card tone={tone}>{paragraph}</Card> : paragraph;
}

export function ArticleBody({ body, tone }: { body: string; tone: Tone }): ReactNode {
  return blocksOf(body).map((block, index) => <Passage key={index} block={block} tone={tone} />);
}

const styles = StyleSheet.create({
  heading: { marginTop: space.small, marginBottom: -space.small },
});
