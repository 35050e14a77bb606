import type { Booking, Car, RentalEndWarning } from '@fobless/shared';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout/Card';
import { Columns } from '../../components/layout/Columns';
import { getHolderName } from '../../helpers/bookingTexts';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../theme/theme';
import { CommandButton } from '../commands/CommandButton';
import { ExtendRentalSheet } from './ExtendRentalSheet';

interface RentalEndNoticeProps {
  car: Car;
  rental: Booking;
  warning: RentalEndWarning;
}

/** Tells the owner that a rental has ended with the car unlocked or running. */
export function RentalEndNotice({
  car,
  rental,
  warning,
}: RentalEndNoticeProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <Card tone="warning" style={styles.card}>
      <Banner
        icon={TimerOff}
        tone="warning"
        title={t(`sharing.rental.warnings.${warning}`)}
        message={t('sharing.rental.warningMessage', {
          name: getHolderName(t, rental),
        })}
      />
      <View style={styles.buttons}>
        <Columns>
          <Button
            variant="surface"
            isCompact
            label={t('sharing.rental.extend')}
            onPress={sheet.openSheet}
          />
          <CommandButton car={car} type="lock" isCompact />
        </Columns>
      </View>
      <ExtendRentalSheet {...sheet.sheetProps} rental={rental} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  buttons: { padding: spacing.md, paddingTop: 0 },
});
