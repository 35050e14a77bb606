import type { CreateAccessRequest } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessActions } from '../../hooks/useAccess';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { AccessForm } from './AccessForm';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation();
  const { createAccess } = useAccessActions();
  const showToast = useShowToast();

  async function sendInvite(request: CreateAccessRequest): Promise<void> {
    await createAccess(request);
    showToast({
      text: t('sharing.form.sent', { email: request.inviteEmail }),
      outcome: 'success',
    });
    navigation.goBack();
  }

  return (
    <AccessForm submitLabel={t('sharing.form.send')} onSubmit={sendInvite} />
  );
}
