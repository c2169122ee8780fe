import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { homeStrings } from '../../i18n/home';
import { useStrings } from '../../i18n/strings';
import { openScreen } from '../../navigation/navigate';

export function InboxBell(): ReactNode {
  const t = useStrings(homeStrings);
  return (
    <IconButton
      icon="bell-outline"
      label={t('inbox')}
      onPress={() => openScreen('Notifications')}
    />
  );
}
