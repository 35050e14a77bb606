import {
  fieldErrorCodeSchema,
  MAX_TANK_LITRES,
  MIN_PASSWORD_LENGTH,
  MIN_TANK_LITRES,
} from '@fobless/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Text } from '../Text';

const ERROR_TEXT_VALUES = {
  minPasswordLength: MIN_PASSWORD_LENGTH,
  minTankLitres: MIN_TANK_LITRES,
  maxTankLitres: MAX_TANK_LITRES,
};

interface FieldErrorTextProps {
  /** Its `message` is a field error code. */
  error: Pick<FieldError, 'message'>;
}

export function FieldErrorText({ error }: FieldErrorTextProps): ReactNode {
  const { t } = useTranslation();
  const code = fieldErrorCodeSchema.catch('invalid').parse(error.message);
  const text = t(`errors.fields.${code}`, ERROR_TEXT_VALUES);
  useVoiceOverAnnouncement(text);
  return (
    <View role="alert" aria-live="polite">
      <Text variant="caption" tone="danger">
        {text}
      </Text>
    </View>
  );
}

interface FieldProps extends PropsWithChildren, Partial<FieldErrorTextProps> {
  label: string;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error && <FieldErrorText error={error} />}
      {!error && hint ? (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
