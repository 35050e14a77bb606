import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/layout/Columns';
import { useAction } from '../../hooks/useAction';

interface AnswerButtonsProps {
  acceptLabel: string;
  onAccept: () => unknown;
  onDecline: () => Promise<unknown>;
}

/** The two answers to an invite, a transfer offer or a booking request. */
export function AnswerButtons({
  acceptLabel,
  onAccept,
  onDecline,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const accept = useAction(() => Promise.resolve(onAccept()));
  const decline = useAction(onDecline);
  return (
    <Columns>
      <Button
        variant="secondary"
        label={t('sharing.decline')}
        onPress={decline.run}
        isLoading={decline.isRunning}
        isDisabled={accept.isRunning}
      />
      <Button
        label={acceptLabel}
        onPress={accept.run}
        isLoading={accept.isRunning}
        isDisabled={decline.isRunning}
      />
    </Columns>
  );
}
