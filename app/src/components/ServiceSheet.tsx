import { serviceName } from '@electricity-bill/domain/services/name';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { commonStrings } from '../i18n/common';
import { useStrings } from '../i18n/strings';
import { Button } from './Button';
import { Choice } from './choices';
import { Sheet } from './Sheet';
import { SupplyPill } from './SupplyPill';

interface Props {
  value: string;
  onChange: (serviceNumber: string) => void;
  onClose: () => void;
}

export default function ServiceSheet({
  value,
  onChange,
  onClose,
}: Props): ReactNode {
  const t = useStrings(commonStrings);
  const navigation = useNavigation();
  const options = useServices().map(service => ({
    value: service.serviceNumber,
    label: serviceName(service),
    description: `${t('serviceNumber', { number: service.serviceNumber })} · ${service.commune}`,
    badge: <SupplyPill service={service} />,
  }));
  return (
    <Sheet title={t('yourServices')} onClose={onClose}>
      <Choice
        label={t('yourServices')}
        options={options}
        value={value}
        onChange={serviceNumber => {
          onClose();
          onChange(serviceNumber);
        }}
      />
      <Button
        label={t('addService')}
        variant="tinted"
        icon="plus"
        onPress={() => {
          onClose();
          navigation.navigate('AddService');
        }}
      />
    </Sheet>
  );
}
