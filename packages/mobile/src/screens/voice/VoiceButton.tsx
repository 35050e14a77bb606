import type { Car, CommandType } from '@fobless/shared';
import Mic from 'lucide-react-native/icons/mic';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { parseVoicePhrase } from '../../helpers/voicePhrases';
import { useSelectedCarId } from '../../hooks/useCars';
import {
  useCommandActions,
  useGetDisabledReason,
} from '../../hooks/useCommands';
import { useDefaultCar } from '../../hooks/useDefaultCar';
import { useLocaleSetting } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { ListeningView } from './ListeningView';
import { UnlockConfirmation } from './UnlockConfirmation';
import { VoiceFailureView, VoiceRefusalView } from './VoiceFailureView';
import type { VoiceFailure } from './VoiceFailureView';

interface VoiceCommandProps extends SheetProps {
  car: Car;
}

function VoiceCommand({ car, isOpen, onClose }: VoiceCommandProps): ReactNode {
  const [locale] = useLocaleSetting();
  const { requestCommand } = useCommandActions();
  // Lock and unlock have the same requirements.
  const disabledReason = useGetDisabledReason()(car, 'lock');
  const [failure, setFailure] = useState<VoiceFailure | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const isCarOnScreen = useSelectedCarId() === car.id;

  function runCommand(type: CommandType): void {
    onClose();
    requestCommand(car, type);
  }

  function runPhrase(transcript: string): void {
    const result = parseVoicePhrase(transcript, locale, car.name);
    if (result === 'unlock' && !isCarOnScreen) {
      setIsConfirming(true);
    } else if (result === 'lock' || result === 'unlock') {
      runCommand(result);
    } else {
      setFailure({ reason: result, transcript });
    }
  }

  if (disabledReason) {
    return <VoiceRefusalView car={car} reason={disabledReason} />;
  }
  if (isConfirming) {
    return (
      <UnlockConfirmation car={car} onConfirm={() => runCommand('unlock')} />
    );
  }
  return failure ? (
    <VoiceFailureView {...failure} onRetry={() => setFailure(null)} />
  ) : (
    <ListeningView
      car={car}
      isEnabled={isOpen}
      onFinalResult={runPhrase}
      onFailure={reason => setFailure({ reason })}
    />
  );
}

/** Mounted only while the sheet is open, so that the car's status does not render the button. */
function DefaultCarCommand(sheetProps: SheetProps): ReactNode {
  const car = useDefaultCar();
  return car && <VoiceCommand {...sheetProps} car={car} />;
}

/** Opens the sheet that listens for a command for the default car. */
export const VoiceButton = memo(function VoiceButton(): ReactNode {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <IconButton icon={Mic} label={t('voice.command')} onPress={openSheet} />
      <Sheet {...sheetProps}>
        <DefaultCarCommand {...sheetProps} />
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={sheetProps.onClose}
        />
      </Sheet>
    </>
  );
});
