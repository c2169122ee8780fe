import { formatPesos } from '@electricity-bill/domain/core/numbers';
import type { LinkedService } from '@electricity-bill/domain/services/schemas';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { Column, Divider, Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { billStrings } from '../../i18n/bills';
import { useStrings } from '../../i18n/strings';
import { openScreen } from '../../navigation/navigate';
import { SPACE } from '../../theme/tokens';

export function BalanceSummary({
  service,
}: {
  service: LinkedService;
}): ReactNode {
  const t = useStrings(billStrings);
  const { serviceNumber, balanceClp } = service;
  return (
    <SectionCard style={styles.card}>
      <Inline spread>
        <Column accessible gap="none" style={styles.balance}>
          <Text variant="small" colour="secondary">
            {t('balance')}
          </Text>
          <Text variant="title">{formatPesos(balanceClp)}</Text>
        </Column>
        {balanceClp > 0 && (
          <Button
            label={t('pay')}
            onPress={() => openScreen('Pay', { serviceNumber })}
          />
        )}
      </Inline>
      <Column gap="xs">
        <Divider />
        <Inline spread gap="none" style={styles.links}>
          <Button
            variant="plain"
            icon="format-list-bulleted"
            label={t('statement')}
            onPress={() => openScreen('Statement')}
          />
          <Button
            variant="plain"
            icon="chart-bar"
            label={t('consumption')}
            onPress={() => openScreen('Consumption')}
          />
        </Inline>
      </Column>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  balance: { maxWidth: '100%' },
  links: { marginHorizontal: -SPACE.s },
});
