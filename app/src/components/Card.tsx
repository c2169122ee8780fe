import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { themedStyles } from '../theme/theme';
import { RADIUS, SHADOW, SPACE } from '../theme/tokens';
import { Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface SectionCardProps extends CardProps {
  title?: string;
  /** Sits opposite the title: a pill or a small button. */
  aside?: ReactNode;
}

export function SectionCard({
  title,
  aside,
  style,
  testID,
  children,
}: SectionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, styles.section, style]}>
      {title !== undefined && (
        <Inline spread>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {aside}
        </Inline>
      )}
      {children}
    </View>
  );
}

interface ListCardProps extends CardProps {
  onPress?: () => void;
  /** Read out in place of the content. */
  label?: string;
  /** A second control. It sits beside the pressable part, since controls must not nest. */
  action?: ReactNode;
}

export function ListCard({
  onPress,
  label,
  action,
  style,
  testID,
  children,
}: ListCardProps): ReactNode {
  const styles = useStyles();
  const stacked = useLargeText();
  const body = [styles.listBody, !stacked && styles.beside];
  return (
    <View
      testID={testID}
      style={[styles.card, styles.list, !stacked && styles.row, style]}
    >
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={body}>
          {children}
        </Touchable>
      ) : (
        <View style={body}>{children}</View>
      )}
      {action ? (
        <View style={stacked ? styles.actionBelow : styles.action}>
          {action}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  card: { backgroundColor: colours.card, boxShadow: SHADOW },
  section: { borderRadius: RADIUS.section, padding: SPACE.xl, gap: SPACE.m },
  list: { borderRadius: RADIUS.listCard },
  row: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1 },
  listBody: { padding: SPACE.l, gap: SPACE.s },
  action: { paddingRight: SPACE.m },
  actionBelow: { alignItems: 'flex-end', padding: SPACE.m, paddingTop: 0 },
}));
