import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'detail' | 'glyph' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => unknown;
};

/** The whole row is the switch, so that it is easy to hit. */
export function ToggleRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.picture}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
