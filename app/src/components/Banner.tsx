import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColours } from '../theme/theme';
import { RADIUS, SPACE, type Tone } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  secondary: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  message: string;
  title?: string;
  /** A `danger` banner is read out as soon as it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = ICONS[tone],
  action,
}: Props): ReactNode {
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} size={20} colour={tone} />
      <Column grow gap="none">
        {title ? (
          <Text variant="label" colour={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && <Button variant="plain" {...action} style={styles.action} />}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    padding: SPACE.m,
    borderRadius: RADIUS.control,
  },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -SPACE.s,
    marginBottom: -SPACE.s,
  },
});
