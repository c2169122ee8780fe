import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/MenuRow';
import { homeStrings } from '../../i18n/home';
import { useStrings } from '../../i18n/strings';
import { openScreen } from '../../navigation/navigate';

const TONES = {
  normal: 'good',
  scheduledCut: 'warning',
  fault: 'danger',
  restored: 'good',
} as const;

export function SupplyCard({ service }: { service: LinkedService }): ReactNode {
  const t = useStrings(homeStrings);
  const { serviceNumber, supply } = service;
  return (
    <MenuRow
      icon="lightning-bolt-outline"
      tone={TONES[supply.state]}
      title={t(supply.state)}
      subtitle={t('supply')}
      onPress={() => openScreen('SupplyStatus', { serviceNumber })}
    />
  );
}
