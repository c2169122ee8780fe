import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from '../../components/MenuRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSupplyHeadline } from '../../hooks/useSupplyHeadline';
import { openScreen } from '../../navigation/navigate';

export function SupplyCard({ service }: { service: LinkedService }): ReactNode {
  const { icon, tone, title, detail } = useSupplyHeadline(service);
  // Home stays mounted under every screen, so this speaks for the status screen too.
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View role="status" testID="supply">
      <MenuRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={detail}
        onPress={() =>
          openScreen('SupplyStatus', { serviceNumber: service.serviceNumber })
        }
      />
    </View>
  );
}
