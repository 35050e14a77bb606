import { capitalizeText } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import Ban from 'lucide-react-native/icons/ban';
import Ear from 'lucide-react-native/icons/ear';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout/Card';
import { SheetMessage } from '../../components/sheets/SheetMessage';
import { Text } from '../../components/Text';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import type { PhraseRejection } from '../../helpers/voicePhrases';
import type { DisabledReason } from '../../hooks/useCommands';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { SpeechFailure } from '../../platform/SpeechRecognizer';
import { spacing } from '../../theme/theme';

const STYLE_BY_REASON = {
  permissionDenied: { icon: MicOff, tone: 'warning' },
  unavailable: { icon: MicOff, tone: 'neutral' },
  nothingHeard: { icon: Ear, tone: 'neutral' },
  negation: { icon: Ban, tone: 'neutral' },
  question: { icon: MessageCircleQuestionMark, tone: 'warning' },
  unclear: { icon: MessageCircleQuestionMark, tone: 'warning' },
} as const;

export interface VoiceFailure {
  reason: SpeechFailure | PhraseRejection;
  transcript?: string;
}

interface VoiceFailureViewProps extends VoiceFailure {
  onRetry: () => void;
}

/** Says why listening led to no command. */
export function VoiceFailureView({
  reason,
  transcript,
  onRetry,
}: VoiceFailureViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const { openSystemSettings } = useLinkActions();
  const title = t(`voice.failures.${reason}.title`);
  const isDenied = reason === 'permissionDenied';

  // Someone who speaks a command may not look at the screen.
  useEffect(() => {
    haptics.playFeedback('error');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  return (
    <>
      <SheetMessage
        {...STYLE_BY_REASON[reason]}
        title={title}
        message={t(`voice.failures.${reason}.message`)}
      />
      {transcript ? (
        <Card
          accessible
          style={[styles.transcript, { backgroundColor: colors.background }]}
        >
          <Text variant="caption" tone="neutral" isCentered>
            {t('voice.heard')}
          </Text>
          <Text variant="bodyStrong" isCentered numberOfLines={4}>
            {capitalizeText(transcript)}
          </Text>
        </Card>
      ) : null}
      {isDenied && (
        <Button label={t('voice.openSettings')} onPress={openSystemSettings} />
      )}
      <Button
        variant={isDenied ? 'soft' : 'primary'}
        icon={Mic}
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </>
  );
}

interface VoiceRefusalViewProps {
  car: Car;
  reason: DisabledReason;
}

/** Replaces listening while no command could be sent to `car`. */
export function VoiceRefusalView({
  car,
  reason,
}: VoiceRefusalViewProps): ReactNode {
  const { t } = useTranslation();
  return reason === 'noConnection' ? (
    <SheetMessage
      icon={WifiOff}
      tone="neutral"
      title={t('errors.noConnection')}
      message={t('voice.offline')}
    />
  ) : (
    <SheetMessage
      icon={Ban}
      tone="warning"
      title={t('voice.refused', { carName: car.name })}
      message={t(`errors.${reason}`)}
    />
  );
}

const styles = StyleSheet.create({
  transcript: { gap: 0, padding: spacing.md },
});
