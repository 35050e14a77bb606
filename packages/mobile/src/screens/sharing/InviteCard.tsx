import type { AccessDetails } from '@fobless/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { describeInvite } from '../../helpers/accessTexts';
import { useAccessActions } from '../../hooks/useAccess';
import { useTermsFormat } from '../../hooks/useTermsFormat';
import { spacing } from '../../theme/theme';
import { AnswerButtons } from './AnswerButtons';
import { PersonHeading } from './PersonHeading';

interface InviteCardProps {
  invite: AccessDetails;
}

export function InviteCard({ invite }: InviteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTerms } = useTermsFormat();
  const { answerInvite } = useAccessActions();
  const ownerName = invite.owner.displayName;
  return (
    <Card>
      <PersonHeading
        displayName={ownerName}
        title={describeInvite(t, invite)}
        subtitle={formatTerms(invite)}
      />
      {invite.rental && (
        <View style={styles.note}>
          <View style={styles.noteIcon}>
            <Icon icon={MapPin} size={18} tone="neutral" />
          </View>
          <Text variant="caption" tone="neutral">
            {t('sharing.invite.positionNote', { ownerName })}
          </Text>
        </View>
      )}
      <AnswerButtons
        acceptLabel={t('sharing.accept')}
        onAccept={() => answerInvite(invite.id, 'accept')}
        onDecline={() => answerInvite(invite.id, 'decline')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noteIcon: { width: 36, alignItems: 'center' },
});
