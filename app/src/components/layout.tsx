import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/theme';
import { SPACE } from '../theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({
  gap = 'm',
  grow,
  style,
  ...rest
}: ColumnProps): ReactNode {
  return (
    <View
      {...rest}
      style={[gap !== 'none' && gaps[gap], grow && styles.grow, style]}
    />
  );
}

interface InlineProps extends ColumnProps {
  /** Pushes the children to both ends, and onto another line when they do not fit. */
  spread?: boolean;
  wrap?: boolean;
}

export function Inline({
  spread,
  wrap = spread,
  style,
  ...rest
}: InlineProps): ReactNode {
  return (
    <Column
      {...rest}
      style={[
        styles.inline,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACE).map(([name, gap]) => [name, { gap }]),
  ),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: SPACE.xs },
});

const useStyles = themedStyles(colours => ({
  divider: { height: 1, backgroundColor: colours.border },
}));
