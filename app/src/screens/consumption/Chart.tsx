import type { Consumption } from '@electricity-bill/domain/books/consumption';
import {
  formatPeriod,
  shortMonth,
} from '@electricity-bill/domain/core/dateWords';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Column, Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { consumptionStrings, describeUse } from '../../i18n/consumption';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Bars, CHART_HEIGHT, LegendMark, type MarkKind } from './Bars';

function Key({ kind, value }: { kind: MarkKind; value?: string }): ReactNode {
  const t = useStrings(consumptionStrings);
  return (
    <Inline accessible gap="s" testID={kind}>
      <View>
        <LegendMark kind={kind} />
      </View>
      <Text variant="small" colour="secondary">
        {t(kind)}
        {value && ': '}
        <Text variant="label">{value}</Text>
      </Text>
    </Inline>
  );
}

export function Legend({
  periods,
  averageKwh,
  highest,
}: Consumption): ReactNode {
  const language = useLanguage();
  const unread = periods
    .filter(({ kwh }) => kwh === 0)
    .map(({ period }) => formatPeriod(period, language));
  return (
    <Column gap="xs">
      {averageKwh !== undefined && (
        <Key
          kind="average"
          value={describeUse(averageKwh, averageKwh < 10 ? 1 : 0)}
        />
      )}
      {highest && (
        <Key
          kind="highest"
          value={`${describeUse(highest.kwh)}, ${formatPeriod(highest.period, language)}`}
        />
      )}
      {unread.length > 0 && <Key kind="noReading" value={unread.join(', ')} />}
      {periods.some(({ estimated }) => estimated) && <Key kind="estimated" />}
    </Column>
  );
}

interface Props {
  consumption: Consumption;
  selected: number;
  onSelect: (index: number) => void;
}

/** Bars are thinner than a thumb, so a tap anywhere in a bar's column picks it. */
export function Chart({ consumption, selected, onSelect }: Props): ReactNode {
  const t = useStrings(consumptionStrings);
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const { periods } = consumption;
  const ends = new Set([periods[0]!, periods[periods.length - 1]!]);
  return (
    <Column accessible role="img" aria-label={t('chart')} gap="xs">
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Bars consumption={consumption} selected={selected} width={width} />
        )}
        <View style={styles.columns}>
          {periods.map(({ period }, index) => (
            <Pressable
              key={period}
              testID={`column-${period}`}
              accessible={false}
              tabIndex={-1}
              onPress={() => onSelect(index)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
      <Inline spread>
        {[...ends].map(({ period }) => (
          <Text key={period} variant="caption" colour="secondary">
            {`${shortMonth(period, language)} ${period.slice(0, 4)}`}
          </Text>
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1 },
});
