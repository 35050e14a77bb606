// Turns stored alerts and deliveries into what one user may see.
import { canViewLocation, SEVERITY_BY_ALERT_TYPE } from '@fobless/shared';
import type {
  Alert,
  Delivery,
  DeliveryState,
  EmergencySummary,
  EvaluatedAccess,
} from '@fobless/shared';
import type { AlertRow, DeliveryRow, EmergencyRecipient } from './queries';

/** One message that was sent is enough for a recipient to count as notified. */
function getRecipientState(
  { deliveryStatesByAddress }: AlertRow,
  { phone, email }: EmergencyRecipient
): DeliveryState {
  const states = [phone, email].map(
    address => address && deliveryStatesByAddress[address]
  );
  if (states.includes('sent')) {
    return 'sent';
  }
  return states.includes('pending') ? 'pending' : 'failed';
}

function createEmergencySummary(alert: AlertRow): EmergencySummary {
  const recipients = alert.emergencyRecipients;
  const desk = recipients.find(({ type }) => type === 'assistanceDesk');
  const states = recipients
    .filter(({ type }) => type === 'contact')
    .map(contact => getRecipientState(alert, contact));
  return {
    contactCount: states.length,
    notifiedContactCount: states.filter(state => state === 'sent').length,
    pendingContactCount: states.filter(state => state === 'pending').length,
    assistanceDeskState: desk
      ? getRecipientState(alert, desk)
      : 'notConfigured',
  };
}

export function createAlertView(
  alert: AlertRow,
  access: EvaluatedAccess
): Alert {
  const position = canViewLocation(access) ? alert.position : null;
  return {
    id: alert.id,
    carId: alert.carId,
    carName: alert.carName,
    type: alert.type,
    severity: SEVERITY_BY_ALERT_TYPE[alert.type],
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    positionUpdatedAt: position?.updatedAt ?? null,
    isLastKnownPosition: position?.isLastKnown ?? false,
    batteryV: alert.type === 'lowBattery' ? alert.batteryV : null,
    emergency: alert.type === 'crash' ? createEmergencySummary(alert) : null,
    createdAt: alert.createdAt,
    receivedAt: alert.receivedAt,
    acknowledgedAt: alert.acknowledgedAt,
    acknowledgedBy: alert.acknowledgedBy,
    acknowledgedByName: alert.acknowledgedByName,
  };
}

export function createDeliveryView(
  alert: AlertRow,
  { userName, address, ...delivery }: DeliveryRow
): Delivery {
  const recipient = alert.emergencyRecipients.find(
    ({ phone, email }) => address === phone || address === email
  );
  return {
    ...delivery,
    recipientType: recipient?.type ?? 'user',
    recipientName: recipient ? recipient.label : userName,
    address: delivery.channel === 'push' ? null : address,
  };
}
