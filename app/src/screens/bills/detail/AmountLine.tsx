import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useLargeText } from '../../../hooks/useLargeText';
import { SPACE, type Colour } from '../../../theme/tokens';

interface Props {
  label: string;
  amount: string;
  note?: string;
  colour?: Colour;
  strong?: boolean;
}

/** A label that may run to several lines, beside its amount. Large text puts the amount below. */
export function AmountLine({
  label,
  amount,
  note,
  colour,
  strong,
}: Props): ReactNode {
  const stacked = useLargeText();
  return (
    <View style={!stacked && styles.row}>
      <Column gap="none" grow={!stacked}>
        <Text variant={strong ? 'label' : 'small'}>{label}</Text>
        {note ? (
          <Text variant="caption" colour="secondary">
            {note}
          </Text>
        ) : null}
      </Column>
      <Text variant="label" colour={colour} style={styles.amount}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.m },
  amount: { flexShrink: 0, textAlign: 'right' },
});
