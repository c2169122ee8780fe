import type { Consumption } from '@electricity-bill/domain/books/consumption';
import { formatPesos } from '@electricity-bill/domain/core/numbers';
import { useState, type ReactNode } from 'react';
import { SectionCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Divider, Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  consumptionStrings,
  describePeriod,
  describeUse,
} from '../../i18n/consumption';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Chart, Legend } from './Chart';

/** The chart, under the values of the period that is picked: at first, the latest. */
export function UseCard({
  consumption,
}: {
  consumption: Consumption;
}): ReactNode {
  const t = useStrings(consumptionStrings);
  const language = useLanguage();
  const [picked, setPicked] = useState<string>();
  const { periods } = consumption;
  const last = periods.length - 1;
  const found = periods.findIndex(({ period }) => period === picked);
  const index = found < 0 ? last : found;
  const select = (next: number): void => setPicked(periods[next]?.period);
  const shown = periods[index]!;
  useAnnouncement(
    `${describePeriod(shown, language)}: ${describeUse(shown.kwh)}`,
  );
  return (
    <SectionCard>
      <Inline gap="xs">
        <IconButton
          icon="chevron-left"
          label={t('earlier')}
          disabled={index === 0}
          onPress={() => select(index - 1)}
        />
        <Column accessible grow gap="none" role="status" testID="picked">
          <Text variant="small" colour="secondary" centred>
            {describePeriod(shown, language)}
          </Text>
          <Text variant="title" centred>
            {describeUse(shown.kwh)}
          </Text>
          <Text variant="small" colour="secondary" centred>
            {t('billed', { amount: formatPesos(shown.amountClp) })}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('later')}
          disabled={index === last}
          onPress={() => select(index + 1)}
        />
      </Inline>
      <Chart consumption={consumption} selected={index} onSelect={select} />
      <Divider />
      <Legend {...consumption} />
      {periods.some(each => each.kwh === 0) && (
        <Text variant="caption" colour="secondary">
          {t('noReadingHelp')}
        </Text>
      )}
    </SectionCard>
  );
}
