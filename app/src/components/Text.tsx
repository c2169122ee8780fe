import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { scalable } from '../platform/textScale';
import { useColours } from '../theme/theme';
import type { Colour } from '../theme/tokens';

function face(
  size: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  return {
    fontSize: scalable(size),
    lineHeight: scalable(lineHeight),
    fontWeight,
    fontVariant: ['tabular-nums'],
  };
}

const variants = StyleSheet.create({
  figure: face(32, 38, '700'),
  title: face(24, 30, '700'),
  heading: face(18, 24, '700'),
  strong: face(16, 22, '600'),
  body: face(16, 22, '400'),
  label: face(14, 20, '600'),
  small: face(14, 20, '400'),
  tag: face(12, 16, '600'),
  caption: face(12, 16, '400'),
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
  centred?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  level,
  style,
  ...rest
}: Props): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        { color: colours[colour] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Beside an icon or a value, long text wraps rather than pushing it out.
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
