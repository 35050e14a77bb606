import type { EmergencyContact, TestMessageResult } from '@fobless/shared';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { DividedList } from '../../components/layout/ListCard';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { SheetMessage } from '../../components/sheets/SheetMessage';
import { useTestMessage } from '../../hooks/useContacts';
import { DeliveryRow } from '../alerts/DeliveryRow';

const STYLE_BY_OUTCOME = {
  sent: { icon: Check, tone: 'success' },
  partial: { icon: CircleAlert, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

function getOutcome({
  attempts,
}: TestMessageResult): keyof typeof STYLE_BY_OUTCOME {
  if (attempts.every(({ failure }) => failure)) {
    return 'failed';
  }
  return attempts.some(({ failure }) => failure) ? 'partial' : 'sent';
}

interface TestResultProps {
  result: TestMessageResult;
}

function TestResult({ result }: TestResultProps): ReactNode {
  const { t } = useTranslation();
  const outcome = getOutcome(result);
  return (
    <>
      <SheetMessage
        {...STYLE_BY_OUTCOME[outcome]}
        title={t(`contacts.test.outcomes.${outcome}`)}
        message={t(
          outcome === 'sent'
            ? 'contacts.test.sentHint'
            : 'contacts.test.failedHint'
        )}
      />
      <DividedList>
        {result.attempts.map(attempt => (
          <DeliveryRow
            key={attempt.channel}
            title={t(`alerts.deliveries.channels.${attempt.channel}`)}
            delivery={{
              ...attempt,
              state: attempt.failure ? 'failed' : 'sent',
              sentAt: null,
            }}
          />
        ))}
      </DividedList>
    </>
  );
}

interface TestMessageProps {
  contact: EmergencyContact;
}

/** Mounted only while the sheet is open, so each opening starts at the question. */
function TestMessage({ contact }: TestMessageProps): ReactNode {
  const { t } = useTranslation();
  const { sendMessage, isSending, result, error } = useTestMessage(contact);
  return result ? (
    <TestResult result={result} />
  ) : (
    <>
      <SheetMessage
        icon={Send}
        title={t('contacts.test.title')}
        message={t('contacts.test.message', { label: contact.label })}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('contacts.test.confirm')}
        onPress={sendMessage}
        isLoading={isSending}
      />
    </>
  );
}

export function TestMessageSheet({
  contact,
  ...sheetProps
}: TestMessageProps & SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <TestMessage contact={contact} />
      <Button
        variant="secondary"
        label={t('common.close')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
