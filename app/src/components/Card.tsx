import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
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
  return (
    <View testID={testID} style={[styles.card, styles.list, style]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.listBody}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.listBody}>{children}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  card: { backgroundColor: colours.card, boxShadow: SHADOW },
  section: { borderRadius: RADIUS.section, padding: SPACE.xl, gap: SPACE.m },
  list: {
    borderRadius: RADIUS.listCard,
    flexDirection: 'row',
    alignItems: 'center',
  },
  listBody: { flex: 1, padding: SPACE.l, gap: SPACE.s },
  action: { paddingRight: SPACE.m },
}));
