import { useNavigation } from '@react-navigation/native';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOnline } from '../hooks/useOnline';
import { useRevealFocusedField } from '../hooks/useRevealFocusedField';
import { commonStrings } from '../i18n/common';
import { useStrings } from '../i18n/strings';
import { themedStyles, useColours } from '../theme/theme';
import { SPACE } from '../theme/tokens';
import { Header } from './Header';
import { Icon } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';

interface TitleProps {
  title: string;
  subtitle?: string;
}

export function PageTitle({ title, subtitle }: TitleProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="title" level={1}>
        {title}
      </Text>
      {subtitle ? <Text colour="secondary">{subtitle}</Text> : null}
    </Column>
  );
}

/** Pull to refresh, for a list's `refreshControl`. It spins only for the user's own pull. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { primary } = useColours();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
}

function OfflineStrip(): ReactNode {
  const t = useStrings(commonStrings);
  const styles = useStyles();
  const online = useOnline();
  const inFront = useNavigation().isFocused();
  useAnnouncement(!online && inFront ? t('offline') : undefined);
  if (online) return null;
  return (
    <Inline role="status" gap="s" style={styles.offline}>
      <Icon name="cloud-off-outline" size={16} colour="warning" />
      <Text variant="tag" colour="warning">
        {t('offline')}
      </Text>
    </Inline>
  );
}

interface Props extends PropsWithChildren, Partial<TitleProps> {
  /** One IconButton, at the header's right. */
  action?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False gives the children the whole area, unpadded and untitled: for a list, map or viewer. */
  scroll?: boolean;
  header?: boolean;
}

/** Every screen's frame: header, offline strip, safe areas, keyboard and scrolling. */
export function Page({
  title,
  subtitle,
  action,
  footer,
  onRefresh,
  scroll = true,
  header = true,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const revealFocusedField = useRevealFocusedField();
  // The tab bar keeps clear of the home bar itself.
  const paddingBottom = useNavigation().getState()?.type === 'tab' ? 0 : bottom;
  return (
    <KeyboardAvoidingView testID="page" behavior="padding" style={styles.page}>
      <View style={[header && styles.bar, { height: top }]} />
      <Column
        grow
        gap="none"
        style={{ paddingBottom, paddingLeft: left, paddingRight: right }}
      >
        {header && <Header action={action} />}
        <OfflineStrip />
        <Column role="main" grow gap="none">
          {scroll ? (
            <ScrollView
              {...revealFocusedField}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {title !== undefined && (
                <PageTitle title={title} subtitle={subtitle} />
              )}
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? (
            <View style={[styles.bar, styles.footer]}>{footer}</View>
          ) : null}
        </Column>
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colours => ({
  page: { flex: 1, backgroundColor: colours.page },
  bar: { backgroundColor: colours.bar },
  content: { flexGrow: 1, padding: SPACE.xl, gap: SPACE.xl },
  footer: {
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.m,
    gap: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  offline: {
    justifyContent: 'center',
    padding: SPACE.xs,
    backgroundColor: colours.warningTint,
  },
}));
