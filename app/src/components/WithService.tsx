import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { servicesQuery } from '../api/services';
import { useSelectedService, useService } from '../hooks/useServices';
import { commonStrings } from '../i18n/common';
import { useStrings } from '../i18n/strings';
import { Loaded } from './Loaded';
import { EmptyState } from './states';

interface Props {
  /** The selected service, unless given. */
  serviceNumber?: string;
  children: (service: LinkedService) => ReactNode;
}

function NoService({ wanted }: { wanted: boolean }): ReactNode {
  const t = useStrings(commonStrings);
  const navigation = useNavigation();
  return (
    <Loaded query={useQuery(servicesQuery)}>
      {() => (
        <EmptyState
          icon="home-lightning-bolt-outline"
          title={t(wanted ? 'notLinkedTitle' : 'noServicesTitle')}
          message={t('noServicesMessage')}
          action={{
            label: t('addService'),
            onPress: () => navigation.navigate('AddService'),
          }}
        />
      )}
    </Loaded>
  );
}

/** Gives its children a linked service, or shows loading, failed or the prompt to add one. */
export function WithService({ serviceNumber, children }: Props): ReactNode {
  const named = useService(serviceNumber);
  const selected = useSelectedService();
  const service = serviceNumber ? named : selected;
  return service ? (
    children(service)
  ) : (
    <NoService wanted={Boolean(serviceNumber)} />
  );
}
