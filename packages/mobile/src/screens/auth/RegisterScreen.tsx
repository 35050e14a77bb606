import { registerRequestSchema } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { ListCard } from '../../components/layout/ListCard';
import { useAuthActions } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useLocaleSetting } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { LanguageRow } from '../settings/LanguageRow';
import { NewPasswordField } from './NewPasswordField';

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAuthActions();
  const [locale] = useLocaleSetting();
  const form = useRequestForm({
    schema: registerRequestSchema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    sendRequest: values =>
      signIn({ url: '/auth/register', data: { ...values, locale } }),
  });

  return (
    <FormScreen
      footer={<SubmitButton form={form} label={t('auth.register.submit')} />}
    >
      <FormHeading
        title={t('auth.register.title')}
        message={t('auth.register.message')}
      />
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        autoComplete="name"
        label={t('auth.fields.name')}
        hint={t('auth.fields.nameHint')}
        {...form.getNextFieldProps('email')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.fields.email')}
        {...form.getNextFieldProps('password')}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.fields.password')}
      />
      <ListCard>
        <LanguageRow />
      </ListCard>
    </FormScreen>
  );
}
