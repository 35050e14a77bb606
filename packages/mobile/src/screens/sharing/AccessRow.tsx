import { joinDetails } from '@fobless/shared';
import type { AccessDetails } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../context/FormatContext';
import { getAccessPhase } from '../../helpers/accessTerms';
import { describePhase, getPersonName } from '../../helpers/accessTexts';
import { useAccessActions } from '../../hooks/useAccess';
import { useAction } from '../../hooks/useAction';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTermsFormat } from '../../hooks/useTermsFormat';
import { spacing } from '../../theme/theme';

interface AccessRowProps {
  access: AccessDetails;
  now: Date;
}

export function ResendButton({
  access,
}: Pick<AccessRowProps, 'access'>): ReactNode {
  const { t } = useTranslation();
  const { resendInvite } = useAccessActions();
  const resend = useAction(
    () => resendInvite(access.id),
    t('sharing.form.sent', { email: access.inviteEmail })
  );
  return (
    <LinkButton
      label={t('sharing.users.resend')}
      accessibilityLabel={`${t('sharing.users.resend')}: ${access.inviteEmail}`}
      onPress={resend.run}
      isLoading={resend.isRunning}
    />
  );
}

export function InviteRow({ access, now }: AccessRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormat();
  const { formatValidity } = useTermsFormat();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.inviteRow}>
      <View style={styles.invite}>
        <ListRow
          leading={<IconTile icon={Mail} />}
          title={access.inviteEmail}
          subtitle={joinDetails(
            access.rental && formatValidity(access),
            t('sharing.users.sentAge', {
              age: formatAge(access.inviteSentAt, now),
            })
          )}
          hasChevron={isNarrow}
          onPress={() =>
            navigation.navigate('AccessDetails', { accessId: access.id })
          }
        />
      </View>
      {!isNarrow && <ResendButton access={access} />}
    </View>
  );
}

/** A driver or a renter who has accepted, or whose access has ended. */
export function AccessRow({ access, now }: AccessRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTerms, formatValidity } = useTermsFormat();
  const isNarrow = useIsNarrowLayout();
  const phase = getAccessPhase(access, now);
  const badge =
    access.rental || phase !== 'active' ? describePhase(t, phase) : null;
  return (
    <ListRow
      leading={<Avatar displayName={access.displayName} />}
      title={getPersonName(access)}
      subtitle={joinDetails(
        isNarrow && badge?.label,
        access.rental ? formatValidity(access) : formatTerms(access)
      )}
      trailing={!isNarrow && badge && <Badge {...badge} />}
      onPress={() =>
        navigation.navigate('AccessDetails', { accessId: access.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  inviteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  invite: { flex: 1 },
});
