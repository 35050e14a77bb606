import { loginRequestSchema } from '@fobless/shared';
import { Mail } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSession';

interface PasswordFormProps {
  defaultEmail: string;
  onLinkSent: (email: string) => void;
}

export function PasswordForm({
  defaultEmail,
  onLinkSent,
}: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const { signInWithPassword, requestMagicLink } = useSignIn();
  const form = useRequestForm(
    loginRequestSchema,
    { email: defaultEmail, password: '' },
    signInWithPassword
  );
  const sendLink = useAction(async () => {
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = form.getValues('email');
      await requestMagicLink(email);
      onLinkSent(email);
    }
  });

  return (
    <form noValidate onSubmit={form.submit}>
      <Stack>
        <TextField
          label={t('auth.fields.email')}
          type="email"
          autoComplete="username"
          autoFocus
          {...form.getFieldProps('email')}
        />
        <TextField
          label={t('auth.fields.password')}
          type="password"
          autoComplete="current-password"
          {...form.getFieldProps('password')}
        />
        <ErrorBanner error={form.requestError} />
        <Button type="submit" size="large" isBusy={form.isSubmitting}>
          {t('auth.signIn')}
        </Button>
        <Button
          variant="soft"
          size="large"
          icon={Mail}
          isBusy={sendLink.status === 'running'}
          onClick={() => sendLink.run()}
        >
          {t('auth.link.request')}
        </Button>
        <ErrorBanner error={sendLink.error} />
      </Stack>
    </form>
  );
}
