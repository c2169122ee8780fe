import type { ReactNode } from 'react';
import { call } from '../../components/actions';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonStrings } from '../../i18n/common';
import { useStrings } from '../../i18n/strings';
import { themedStyles } from '../../theme/theme';
import { RADIUS, SPACE } from '../../theme/tokens';

export function CallRow({ number }: { number: string }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Touchable onPress={() => call(number)} style={useStyles().row}>
      <Icon name="phone-outline" colour="primary" />
      <Column grow gap="none">
        <Text variant="label">{t('callCentre')}</Text>
        <Text variant="heading" colour="primary">
          {number}
        </Text>
      </Column>
      <Icon name="chevron-right" colour="primary" />
    </Touchable>
  );
}

const useStyles = themedStyles(colours => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.listCard,
    backgroundColor: colours.primaryTint,
  },
}));
