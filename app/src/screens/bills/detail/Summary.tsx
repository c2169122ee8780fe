import type { Bill } from '@electricity-bill/domain/billing/schemas';
import { isOverdue } from '@electricity-bill/domain/books/status';
import { formatDate } from '@electricity-bill/domain/core/dateWords';
import {
  formatNumber,
  formatPesos,
  sum,
} from '@electricity-bill/domain/core/numbers';
import { daysBetween, localDate } from '@electricity-bill/domain/core/time';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SectionCard } from '../../../components/Card';
import { Column, Divider, Inline } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { billStrings } from '../../../i18n/bills';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { openScreen } from '../../../navigation/navigate';
import { StatusPill } from '../StatusPill';
import type { OpenBill } from '../WithBill';

const DUE_SOON_DAYS = 3;

function Countdown({ days }: { days: number }): ReactNode {
  const t = useStrings(billStrings);
  if (days < 0) {
    return (
      <Text variant="label" colour="danger">
        {t('overdueBy', { count: -days, days: formatNumber(-days) })}
      </Text>
    );
  }
  return (
    <Text variant="label" colour={days <= DUE_SOON_DAYS ? 'warning' : 'text'}>
      {days === 0 ? t('dueToday') : t('dueIn', { count: days })}
    </Text>
  );
}

function Payments({ bill }: { bill: Bill }): ReactNode {
  const t = useStrings(billStrings);
  const language = useLanguage();
  if (bill.settlements.length === 0) return null;
  return (
    <Column gap="s">
      {bill.settlements.map(({ source, date, amountClp }, index) => (
        <Row
          key={index}
          label={t(source === 'credit' ? 'creditedOn' : 'paidOn', {
            date: formatDate(date, language),
          })}
          value={formatPesos(amountClp)}
          colour="good"
        />
      ))}
      {bill.remainingClp > 0 && (
        <Row label={t('leftToPay')} value={formatPesos(bill.remainingClp)} />
      )}
    </Column>
  );
}

function PayBill({
  bill,
  newer,
  service,
  today,
}: OpenBill & { today: string }): ReactNode {
  const t = useStrings(billStrings);
  const { id: billId, serviceNumber, remainingClp } = bill;
  // The oldest overdue debt joins every payment, so the button then cannot promise an amount.
  const hasOlderDebt =
    isOverdue(service.dueDate ?? today, today) &&
    service.balanceClp > sum([bill, ...newer].map(each => each.remainingClp));
  return (
    <Column gap="xs">
      <Button
        label={
          hasOlderDebt
            ? t('pay')
            : t('payAmount', { amount: formatPesos(remainingClp) })
        }
        onPress={() => openScreen('Pay', { serviceNumber, billId })}
      />
      {hasOlderDebt && (
        <Text variant="caption" colour="secondary" centred>
          {t('olderFirst')}
        </Text>
      )}
    </Column>
  );
}

function PreviousBalance({ bill }: { bill: Bill }): ReactNode {
  const t = useStrings(billStrings);
  const { amountClp, previousBalanceClp, carriesOpeningBalance } = bill;
  if (!previousBalanceClp) return null;
  return (
    <>
      <Divider />
      <Row
        label={t('previousBalance')}
        value={formatPesos(previousBalanceClp)}
        note={t(
          carriesOpeningBalance ? 'openingBalanceNote' : 'previousBalanceNote',
        )}
      />
      {carriesOpeningBalance && (
        <Row
          label={t('withPreviousBalance')}
          value={formatPesos(amountClp + previousBalanceClp)}
        />
      )}
    </>
  );
}

export function Summary(open: OpenBill): ReactNode {
  const t = useStrings(billStrings);
  const language = useLanguage();
  const { bill, service } = open;
  const { amountClp, remainingClp, dueDate, correction } = bill;
  const today = localDate(useNow(), service.timeZone);
  return (
    <SectionCard testID="summary">
      <Column gap="none">
        <Inline spread>
          <Text variant="small" colour="secondary" level={2}>
            {t('total')}
          </Text>
          <StatusPill bill={bill} today={today} />
        </Inline>
        <Text variant="figure">{formatPesos(amountClp)}</Text>
        {remainingClp > 0 && <Countdown days={daysBetween(today, dueDate)} />}
      </Column>
      {amountClp < 0 && <Banner tone="good" message={t('becomesCredit')} />}
      {correction && (
        <Banner
          icon="pencil-outline"
          message={t('corrected', {
            date: formatDate(correction.date, language),
            amount: formatPesos(correction.originalClp),
          })}
        />
      )}
      <Payments bill={bill} />
      {remainingClp > 0 && <PayBill {...open} today={today} />}
      <PreviousBalance bill={bill} />
      <Divider />
      <Column gap="s">
        <Row label={t('dueDate')} value={formatDate(dueDate, language)} />
        <Row
          label={t('issueDate')}
          value={formatDate(bill.issueDate, language)}
        />
        <Row label={t('billNumber')} value={bill.id} />
        <Row label={t('service')} value={bill.serviceNumber} />
        <Row label={t('tariff')} value={service.tariff} />
      </Column>
    </SectionCard>
  );
}
