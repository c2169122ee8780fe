import { formatPeriods } from '@electricity-bill/domain/billing/history';
import {
  alreadyBilledKwh,
  billedDays,
  closingReading,
  dailyUse,
  formatSubtraction,
  hasNoReading,
  meteringOf,
  monthsCovered,
  type Metering,
} from '@electricity-bill/domain/billing/readings';
import type { Bill } from '@electricity-bill/domain/billing/schemas';
import {
  formatDate,
  formatDayMonth,
} from '@electricity-bill/domain/core/dateWords';
import { formatNumber } from '@electricity-bill/domain/core/numbers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SectionCard } from '../../../components/Card';
import { Column, Inline } from '../../../components/layout';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { readingStrings } from '../../../i18n/billReadings';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { themedStyles } from '../../../theme/theme';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { HistoryStrip } from './HistoryStrip';

const KIND_TONES = {
  actual: 'good',
  estimated: 'warning',
  customer: 'primary',
} as const;

const kwh = (value: number, decimals?: number): string =>
  `${formatNumber(value, decimals)} kWh`;

function Dial({
  label,
  reading,
  date,
}: {
  label: string;
  reading?: number;
  date?: string;
}): ReactNode {
  const t = useStrings(readingStrings);
  const language = useLanguage();
  return (
    <View accessible style={useStyles().dial}>
      <Text variant="caption" colour="secondary">
        {label}
      </Text>
      <Text
        variant="heading"
        colour={reading === undefined ? 'secondary' : 'text'}
      >
        {reading === undefined ? t('notGiven') : formatNumber(reading)}
      </Text>
      {date ? (
        <Text variant="caption" colour="secondary">
          {formatDate(date, language)}
        </Text>
      ) : null}
    </View>
  );
}

function Dials({ bill }: { bill: Bill }): ReactNode {
  const t = useStrings(readingStrings);
  const language = useLanguage();
  const { readingPrev, periodStart, periodEnd } = bill;
  const readingCurr = closingReading(bill);
  if (readingPrev !== undefined || readingCurr !== undefined) {
    return (
      <Inline wrap gap="s">
        <Dial label={t('previous')} reading={readingPrev} date={periodStart} />
        <Dial label={t('current')} reading={readingCurr} date={periodEnd} />
      </Inline>
    );
  }
  return (
    <>
      <Text variant="small" colour="secondary">
        {t('noReadings')}
      </Text>
      {periodStart && periodEnd ? (
        <Row
          label={t('period')}
          value={`${formatDayMonth(periodStart, language)} – ${formatDate(periodEnd, language)}`}
        />
      ) : null}
    </>
  );
}

/** The steps from the readings to the kWh. */
function Arithmetic({
  bill,
  metering,
}: {
  bill: Bill;
  metering: Metering;
}): ReactNode {
  const t = useStrings(readingStrings);
  const { runs, constant } = metering;
  const billedBefore = alreadyBilledKwh(bill, metering, bill.catchUp);
  return (
    <>
      {runs.map((run, index) => (
        <Row
          key={index}
          label={
            runs.length === 1
              ? t('subtraction')
              : t(index === 0 ? 'oldMeter' : 'newMeter')
          }
          value={`${formatSubtraction(run)} = ${formatNumber(run.advance)}`}
        />
      ))}
      {bill.meterConstant !== undefined && (
        <Row label={t('constant')} value={`× ${formatNumber(constant, 6)}`} />
      )}
      {billedBefore !== undefined && (
        <Row label={t('alreadyBilled')} value={kwh(-billedBefore)} />
      )}
    </>
  );
}

export function Readings({ bill }: { bill: Bill }): ReactNode {
  const t = useStrings(readingStrings);
  const language = useLanguage();
  const { readingKind, catchUp, nextReadingDate } = bill;
  const unread = hasNoReading(bill);
  const metering = meteringOf(bill);
  const days = billedDays(bill);
  const perDay = dailyUse(bill);
  const months = monthsCovered(days ?? 0);
  const notes = [
    unread && t('noReadingNote'),
    catchUp &&
      t('catchUpNote', { months: formatPeriods(catchUp.periods, language) }),
    bill.meterChange && t('meterChangeNote'),
    metering?.runs.some(run => run.rolledOverAt) && t('rolloverNote'),
    months > 1 && !catchUp && t('longPeriodNote', { months }),
  ].filter(Boolean);

  return (
    <SectionCard
      testID="readings"
      title={t('title')}
      aside={
        readingKind &&
        !unread && (
          <Pill tone={KIND_TONES[readingKind]} label={t(readingKind)} />
        )
      }
    >
      {readingKind === 'estimated' && !unread && (
        <Banner
          tone="warning"
          icon="approximately-equal"
          message={t('estimateNote')}
        />
      )}
      {notes.length > 0 && <Banner message={notes.join(' ')} />}
      <Dials bill={bill} />
      <Column gap="s">
        {metering && !(unread && metering.kwh === 0) && (
          <Arithmetic bill={bill} metering={metering} />
        )}
        <Row
          label={t('billed')}
          value={unread ? t('noReading') : kwh(bill.kwh)}
        />
        {days !== undefined && (
          <Row label={t('days')} value={formatNumber(days)} />
        )}
        {perDay !== undefined && (
          <Row label={t('perDay')} value={kwh(perDay, 1)} />
        )}
        {nextReadingDate ? (
          <Row
            label={t('nextReading')}
            value={formatDate(nextReadingDate, language)}
          />
        ) : null}
      </Column>
      <HistoryStrip bill={bill} />
    </SectionCard>
  );
}

const useStyles = themedStyles(colours => ({
  dial: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colours.secondaryTint,
  },
}));
