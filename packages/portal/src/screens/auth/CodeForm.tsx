import { verifyMagicLinkRequestSchema } from '@fobless/shared';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSession';

interface CodeFormProps {
  /** The code of an opened link. Without it, the user types the code. */
  linkCode?: string;
  onSignedIn?: () => void;
}

export function CodeForm({ linkCode, onSignedIn }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { signInWithCode } = useSignIn();
  const form = useRequestForm(
    verifyMagicLinkRequestSchema,
    { code: linkCode ?? '' },
    request => signInWithCode(request).then(onSignedIn)
  );
  const errorCode = form.requestError?.code;
  const needsPlate =
    errorCode === 'plateRequired' || form.getValues('plate') !== undefined;

  if (linkCode && errorCode === 'codeInvalid') {
    return <ErrorBanner error={form.requestError} />;
  }

  return (
    <form noValidate onSubmit={form.submit}>
      <Stack>
        {!linkCode && (
          <TextField
            label={t('auth.fields.code')}
            autoComplete="one-time-code"
            autoCapitalize="characters"
            spellCheck={false}
            autoFocus
            {...form.getFieldProps('code')}
          />
        )}
        {needsPlate && (
          <>
            <Banner
              tone="primary"
              icon={ShieldCheck}
              message={t('auth.link.plateMessage')}
            />
            <TextField
              label={t('auth.fields.plate')}
              autoComplete="off"
              autoCapitalize="characters"
              autoFocus
              {...form.getFieldProps('plate')}
            />
          </>
        )}
        {!form.requestError?.fields && (
          <ErrorBanner error={form.requestError} />
        )}
        <Button type="submit" size="large" isBusy={form.isSubmitting}>
          {t('auth.signIn')}
        </Button>
      </Stack>
    </form>
  );
}
