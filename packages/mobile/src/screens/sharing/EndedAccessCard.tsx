import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Card, Divider } from '../../components/layout/Card';
import { Columns } from '../../components/layout/Columns';
import { Text } from '../../components/Text';
import type { EndedAccess } from '../../helpers/endedAccess';
import { useAccessActions } from '../../hooks/useAccess';
import { useLinkActions } from '../../hooks/useLinkActions';
import { spacing } from '../../theme/theme';
import { PersonHeading } from './PersonHeading';

interface EndedAccessCardProps {
  endedAccess: EndedAccess;
}

/** Says why a car has left the list and how to reach its owner. It needs no connection. */
export function EndedAccessCard({
  endedAccess: { accessId, carId, carName, owner, reason },
}: EndedAccessCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissEndedAccess } = useAccessActions();
  const { composeEmail } = useLinkActions();
  return (
    <Card>
      <View role="alert" aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t(`sharing.ended.${reason}.title`)}
        </Text>
        <Text tone="neutral" style={styles.message}>
          {t(`sharing.ended.${reason}.message`, { carName })}
        </Text>
      </View>
      <View style={styles.dismiss}>
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.dismiss')}
          onPress={() => dismissEndedAccess(carId)}
        />
      </View>
      <Divider />
      <PersonHeading
        displayName={owner.displayName}
        title={owner.displayName}
        subtitle={owner.email}
      />
      <Columns>
        {reason === 'rentalEnded' && (
          <Button
            variant="secondary"
            label={t('sharing.ended.summary')}
            onPress={() => navigation.navigate('AccessDetails', { accessId })}
          />
        )}
        <Button
          label={t('sharing.emailOwner')}
          onPress={() => composeEmail(owner.email, carName)}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  title: { marginRight: spacing.xxl },
  message: { fontSize: 15, lineHeight: 21 },
  dismiss: { position: 'absolute', top: spacing.sm, right: spacing.xs },
});
