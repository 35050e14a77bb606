import type { AccessDetails } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { IconTile } from '../../components/Icon';
import { Card, Divider } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { getAccessPhase, isAccessCurrent } from '../../helpers/accessTerms';
import { describePhase, getPersonName } from '../../helpers/accessTexts';
import { useAccessDetails } from '../../hooks/useAccess';
import { useUser } from '../../hooks/useAuth';
import { useCar } from '../../hooks/useCars';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { EndBookingButton } from '../bookings/EndBookingButton';
import { ResendButton } from './AccessRow';
import { OwnerActions } from './OwnerActions';
import { PersonHeading } from './PersonHeading';
import { RemoveAccessRow } from './RemoveAccessRow';
import { RentalReadings } from './RentalReadings';
import { PermissionsSection, ValiditySection } from './TermsSections';

interface AccessViewProps {
  access: AccessDetails;
  now: Date;
}

/** The part that the owner and the holder both see. */
function AccessSections({ access, now }: AccessViewProps): ReactNode {
  const car = useCar(access.carId);
  const { rental, acceptedAt } = access;
  const phase = getAccessPhase(access, now);
  const hasReadings =
    acceptedAt !== null && (phase === 'active' || phase === 'expired');
  return (
    <>
      <ValiditySection terms={access} />
      {rental && hasReadings && <RentalReadings rental={rental} now={now} />}
      <PermissionsSection terms={access} />
      {rental && car && (
        <EndBookingButton car={car} booking={rental} now={now} />
      )}
    </>
  );
}

function OwnerView({ access, now }: AccessViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormat();
  const car = useCar(access.carId);
  const phase = getAccessPhase(access, now);
  return (
    <>
      <Card>
        <PersonHeading
          displayName={access.displayName}
          title={getPersonName(access)}
          subtitle={
            access.displayName
              ? access.inviteEmail
              : t(`sharing.roles.${access.role}`)
          }
          badge={describePhase(t, phase)}
        />
        {car && <OwnerActions car={car} access={access} now={now} />}
      </Card>
      {phase === 'invited' && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Mail} />}
            title={t('sharing.details.notAnswered')}
            subtitle={t('sharing.users.sentAge', {
              age: formatAge(access.inviteSentAt, now),
            })}
            trailing={<ResendButton access={access} />}
          />
        </ListCard>
      )}
      <AccessSections access={access} now={now} />
      {access.role === 'driver' && isAccessCurrent(access, now) && (
        <ListCard>
          <RemoveAccessRow
            accessId={access.id}
            action={phase === 'invited' ? 'withdraw' : 'revoke'}
            name={getPersonName(access)}
            onRemoved={() => navigation.goBack()}
          />
        </ListCard>
      )}
    </>
  );
}

function HolderView({ access, now }: AccessViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { owner, carName } = access;
  const { composeEmail } = useLinkActions();
  return (
    <>
      <Card>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading">
            {carName}
          </Text>
          <Badge {...describePhase(t, getAccessPhase(access, now))} />
        </View>
        <Divider />
        <PersonHeading
          displayName={owner.displayName}
          title={owner.displayName}
          subtitle={owner.email}
        />
        <Button
          variant="soft"
          icon={Mail}
          label={t('sharing.emailOwner')}
          onPress={() => composeEmail(owner.email, carName)}
        />
      </Card>
      <AccessSections access={access} now={now} />
      {access.role === 'driver' && isAccessCurrent(access, now) && (
        <ListCard>
          <RemoveAccessRow
            accessId={access.id}
            action="leave"
            name={carName}
            onRemoved={() =>
              navigation.navigate('CarList', undefined, { pop: true })
            }
          />
        </ListCard>
      )}
    </>
  );
}

/** One driver's access or one rental, as the car's owner or as its holder. */
export function AccessDetailsScreen({
  navigation,
  route,
}: ScreenProps<'AccessDetails'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const {
    data: access,
    error,
    refetch,
  } = useAccessDetails(route.params.accessId);
  const title =
    access && t(access.rental ? 'bookings.rental' : 'sharing.details.title');

  useLayoutEffect(
    () => navigation.setOptions({ title: title ?? '' }),
    [navigation, title]
  );

  if (!access) {
    return (
      <ScrollScreen>
        <LoadingState error={error} onRetry={refetch}>
          <ListSkeleton rowCount={4} />
        </LoadingState>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen onRefresh={refetch}>
      <ConnectionBanner error={error} message={t('sharing.mayBeOutdated')} />
      {access.owner.id === user.id ? (
        <OwnerView access={access} now={now} />
      ) : (
        <HolderView access={access} now={now} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
