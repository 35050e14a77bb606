import { emailSchema, loginRequestSchema } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAuthActions } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import { spacing } from '../../theme/theme';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn, requestMagicLink } = useAuthActions();
  const form = useRequestForm({
    schema: loginRequestSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: data => signIn({ url: '/auth/login', data }),
  });

  const magicLink = useAction(async () => {
    form.clearErrors('password');
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = emailSchema.parse(form.getValues('email'));
      await requestMagicLink(email).then(
        () => navigation.navigate('MagicLink', { email }),
        form.showError
      );
    }
  });

  return (
    <View style={styles.form}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.fields.email')}
        {...form.getNextFieldProps('password')}
      />
      <View>
        <TextField
          control={form.control}
          name="password"
          kind="password"
          label={t('auth.fields.password')}
          onSubmitEditing={form.submit}
        />
        <View style={styles.forgotPassword}>
          <LinkButton
            label={t('auth.signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                email: form.getValues('email'),
              })
            }
          />
        </View>
      </View>
      <SubmitButton form={form} label={t('auth.signIn.submit')} />
      <Button
        variant="soft"
        icon={Mail}
        label={t('auth.signIn.magicLink')}
        onPress={magicLink.run}
        isLoading={magicLink.isRunning}
      />
      <View style={styles.register}>
        <Text tone="neutral" style={styles.registerPrompt}>
          {t('auth.signIn.newHere')}
        </Text>
        <LinkButton
          label={t('auth.register.title')}
          onPress={() =>
            navigation.navigate('Register', { email: form.getValues('email') })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  forgotPassword: { alignItems: 'flex-end', marginBottom: -spacing.sm },
  register: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  registerPrompt: { fontSize: 14 },
});
