import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '../../components/actions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { useOnline } from '../../hooks/useOnline';
import type { SupplyHeadline } from '../../hooks/useSupplyHeadline';
import { useTimeWords } from '../../hooks/useTimeWords';
import { commonStrings } from '../../i18n/common';
import { useStrings } from '../../i18n/strings';
import { supplyStrings } from '../../i18n/supply';
import { headlineStrings } from '../../i18n/supplyHeadline';
import { openTab } from '../../navigation/navigate';

import { useColours } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';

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
  const showsIcon = !useLargeText();
  const tint = useColours()[`${headline.tone}Tint`];
  const { serviceNumber, callCentre, supply } = service;
  const { answer, stale, underWay } = headline.outlook;
  // In the dark, when it ends is what the customer came for.
  const saysWhen = underWay > 0 || answer === 'cutToCome';
  const asOf = headlines('asOf', { time: words.moment(supply.checkedAt) });
  const invitation =
    underWay > 0
      ? 'reportAnyway'
      : answer === 'restored'
        ? 'stillNoPower'
        : 'noPower';
  return (
    <SectionCard testID="headline">
      <Column
        role="status"
        gap="s"
        style={[styles.band, { backgroundColor: tint }]}
      >
        <Inline gap="s">
          {showsIcon && (
            <Icon name={headline.icon} colour={headline.tone} size={28} />
          )}
          <Text variant="heading" colour={headline.tone} level={2}>
            {headline.title}
          </Text>
        </Inline>
        <Text variant={saysWhen ? 'heading' : 'body'}>{headline.detail}</Text>
      </Column>
      {(!online || query.isError || stale) && (
        <Banner
          tone="secondary"
          icon="clock-outline"
          message={
            headline.detail === asOf
              ? t('mayHaveChanged')
              : `${asOf}. ${t('mayHaveChanged')}`
          }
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
            variant={saysWhen ? 'tinted' : 'filled'}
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

const styles = StyleSheet.create({
  // It reaches the card's edges, so that it does not look like one more button.
  band: {
    margin: -SPACE.xl,
    marginBottom: SPACE.xs,
    padding: SPACE.xl,
    borderTopLeftRadius: RADIUS.section,
    borderTopRightRadius: RADIUS.section,
  },
});
