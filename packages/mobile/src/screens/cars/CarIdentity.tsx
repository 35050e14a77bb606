import { joinDetails } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CarSideView } from '../../components/artwork/CarSideView';
import { Plate } from '../../components/Plate';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/theme';

interface CarIdentityProps {
  car: Car;
}

/** The car's name, make, year and plate beside its picture. */
export function CarIdentity({ car }: CarIdentityProps): ReactNode {
  const isLargeText = useIsLargeText();
  const makeAndModel =
    car.name === car.model ? car.make : `${car.make} ${car.model}`;
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {car.name}
        </Text>
        <Text
          variant="caption"
          tone="neutral"
          numberOfLines={2}
          style={styles.model}
        >
          {joinDetails(makeAndModel, String(car.year))}
        </Text>
        <Plate plate={car.plate} />
      </View>
      <CarSideView color={car.color} width="56%" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flexDirection: 'column-reverse', gap: spacing.sm },
  texts: { flex: 1 },
  model: { marginBottom: spacing.sm },
});
