import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { createServerUrlSchema } from '../../helpers/serverUrl';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServerSetting } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';

export function ServerAddressScreen({
  navigation,
}: ScreenProps<'ServerAddress'>): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, allowsCleartext, connectToServer } = useServerSetting();
  const form = useRequestForm({
    schema: z.object({ serverUrl: createServerUrlSchema(allowsCleartext) }),
    defaultValues: { serverUrl },
    async sendRequest(values) {
      await connectToServer(values.serverUrl);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      footer={<SubmitButton form={form} label={t('auth.server.submit')} />}
    >
      <FormHeading
        icon={Server}
        title={t('auth.server.title')}
        message={t('auth.server.message')}
      />
      <TextField
        control={form.control}
        name="serverUrl"
        kind="url"
        label={t('auth.server.field')}
        hint={t('auth.server.hint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
