import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { call } from '../../components/actions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { Column, Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import type { SupplyHeadline } from '../../hooks/useSupplyHeadline';
import { useTimeWords } from '../../hooks/useTimeWords';
import { commonStrings } from '../../i18n/common';
import { useStrings } from '../../i18n/strings';
import { supplyStrings } from '../../i18n/supply';
import { headlineStrings } from '../../i18n/supplyHeadline';
import { openTab } from '../../navigation/navigate';
import { useTextScale } from '../../platform/textScale';

interface Props {
  service: LinkedService;
  headline: SupplyHeadline;
  reported: boolean;
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

/** The answer, how old it is when that matters, and what the customer can do about it. */
export function HeadlineCard({
  service,
  headline,
  reported,
  query,
}: Props): ReactNode {
  const t = useStrings(supplyStrings);
  const headlines = useStrings(headlineStrings);
  const common = useStrings(commonStrings);
  const words = useTimeWords(service.timeZone);
  const online = useOnline();
  const showsIcon = useTextScale() < 1.5;
  const { serviceNumber, callCentre, supply } = service;
  const { answer, stale, underWay } = headline.outlook;
  const invitation =
    underWay > 0
      ? 'reportAnyway'
      : answer === 'restored'
        ? 'stillNoPower'
        : 'noPower';
  return (
    <SectionCard testID="headline">
      <Inline role="status" gap="l">
        {showsIcon && (
          <IconCircle name={headline.icon} tone={headline.tone} size={56} />
        )}
        <Column grow gap="none">
          <Text variant="heading" colour={headline.tone} level={2}>
            {headline.title}
          </Text>
          <Text>{headline.detail}</Text>
        </Column>
      </Inline>
      {(!online || query.isError || stale) && (
        <Banner
          tone="secondary"
          icon="clock-outline"
          message={`${headlines('asOf', { time: words.moment(supply.checkedAt) })}. ${t('mayHaveChanged')}`}
          action={
            online
              ? { label: common('refresh'), onPress: query.refetch }
              : undefined
          }
        />
      )}
      <Column gap="s">
        {!reported && (
          <Button
            label={t(invitation)}
            variant={underWay > 0 ? 'tinted' : 'filled'}
            onPress={() => openTab('Report', { type: 'outage', serviceNumber })}
          />
        )}
        <Button
          label={t('call', { number: callCentre })}
          variant="tinted"
          icon="phone-outline"
          onPress={() => call(callCentre)}
        />
      </Column>
    </SectionCard>
  );
}
