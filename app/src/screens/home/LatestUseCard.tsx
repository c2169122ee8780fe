import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/MenuRow';
import { homeStrings } from '../../i18n/home';
import { useStrings } from '../../i18n/strings';
import { openScreen } from '../../navigation/navigate';

export function LatestUseCard({
  service,
}: {
  service: LinkedService;
}): ReactNode {
  const t = useStrings(homeStrings);
  if (service.lastBilledClp === null) return null;
  return (
    <MenuRow
      icon="chart-bar"
      title={t('consumption')}
      subtitle={t('consumptionHelp')}
      onPress={() => openScreen('Consumption')}
    />
  );
}
