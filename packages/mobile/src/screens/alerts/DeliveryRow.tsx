import type { Delivery } from '@fobless/shared';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { SplitRow } from '../../components/SplitRow';
import { useFormat } from '../../context/FormatContext';
import { formatPhoneNumber } from '../../helpers/phoneNumbers';

const ICONS_BY_CHANNEL = { push: Smartphone, mail: Mail, sms: MessageSquare };
const TONES_BY_STATE = {
  pending: 'warning',
  sent: 'success',
  failed: 'danger',
} as const;

interface DeliveryRowProps {
  title: string;
  delivery: Pick<
    Delivery,
    'channel' | 'address' | 'state' | 'failure' | 'sentAt'
  >;
}

/** One message to one address, with its real result. */
export function DeliveryRow({
  title,
  delivery: { channel, address, state, failure, sentAt },
}: DeliveryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const addressText =
    address && channel === 'sms' ? formatPhoneNumber(address) : address;
  const destination = addressText ?? t(`alerts.deliveries.channels.${channel}`);
  return (
    <SplitRow
      leading={<IconTile icon={ICONS_BY_CHANNEL[channel]} />}
      title={title}
      subtitle={
        failure
          ? [destination, t(`alerts.deliveries.failures.${failure}`)].join('\n')
          : destination
      }
      subtitleEnd={sentAt && formatDateTime(sentAt)}
      titleEnd={
        <Badge
          tone={TONES_BY_STATE[state]}
          label={t(`alerts.deliveries.states.${state}`)}
        />
      }
    />
  );
}
