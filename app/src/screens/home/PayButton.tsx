import { formatPesos } from '@electricity-bill/domain/core/numbers';
import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { homeStrings } from '../../i18n/home';
import { useStrings } from '../../i18n/strings';
import { openScreen } from '../../navigation/navigate';

export function PayButton({ service }: { service: LinkedService }): ReactNode {
  const t = useStrings(homeStrings);
  const { serviceNumber, balanceClp } = service;
  if (balanceClp === 0) return null;
  return (
    <Button
      label={t('pay', { amount: formatPesos(balanceClp) })}
      onPress={() => openScreen('Pay', { serviceNumber })}
    />
  );
}
