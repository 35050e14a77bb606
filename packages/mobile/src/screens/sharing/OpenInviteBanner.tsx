import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { describeInvite } from '../../helpers/accessTexts';
import { useInvites } from '../../hooks/useAccess';

/** Leads to the car list. A new user is on Pair unit when confirming their address reveals an invite. */
export function OpenInviteBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invite = useInvites().data?.[0];
  return (
    invite && (
      <Banner
        icon={MailOpen}
        tone="primary"
        title={describeInvite(t, invite)}
        action={{
          label: t('sharing.view'),
          onPress: () =>
            navigation.navigate('CarList', undefined, { pop: true }),
        }}
      />
    )
  );
}
