import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/forms/TextField';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme/theme';

const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX-XXXX';
// The whole code must stay in view, to be compared with the mail.
const MAX_CODE_SCALE = 1.5;

interface MailedCodeFieldsProps {
  /** The code of a mailed link that the user opened. It fills the field. */
  linkCode?: string;
  onLinkCodeFilled?: () => void;
  /** Mails a new code. Absent if the address is not known here. */
  resendCode?: () => Promise<unknown>;
}

/**
 * The `code` field of the enclosing FormProvider, and its `plate` field once
 * the server has asked for the plate.
 */
export function MailedCodeFields({
  linkCode,
  onLinkCodeFilled,
  resendCode,
}: MailedCodeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, formState } = useFormContext<{
    code: string;
    plate?: string;
  }>();
  const resend = useAction(async () => resendCode?.(), t('auth.code.resent'));
  const isPlateRequired =
    formState.errors.plate !== undefined || formState.dirtyFields.plate;

  const fillCode = useEffectEvent((code: string) => {
    setValue('code', code);
    onLinkCodeFilled?.();
  });

  useEffect(() => {
    if (linkCode) {
      fillCode(linkCode);
    }
  }, [linkCode]);

  return (
    <>
      <View>
        <TextField
          control={control}
          name="code"
          kind="code"
          autoComplete="one-time-code"
          placeholder={CODE_PLACEHOLDER}
          maxFontSizeMultiplier={MAX_CODE_SCALE}
          label={t('auth.code.field')}
        />
        {resendCode && (
          <View style={styles.resend}>
            <LinkButton
              label={t('auth.code.resend')}
              onPress={resend.run}
              isLoading={resend.isRunning}
            />
          </View>
        )}
      </View>
      {isPlateRequired && (
        <>
          <Text tone="neutral">{t('auth.code.plateMessage')}</Text>
          <TextField
            control={control}
            name="plate"
            autoFocus
            kind="code"
            label={t('cars.fields.plate')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  resend: { alignItems: 'flex-end', marginBottom: -spacing.lg },
});
