import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlinedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {tabs.map(tab => {
        const selected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              variant="label"
              colour={selected ? 'primary' : 'secondary'}
              centred
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: SPACE.s,
    borderBottomWidth: 2,
    borderBottomColor: colours.border,
  },
  selected: { borderBottomColor: colours.primary },
}));
