import type { CreateAccessRequest } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessActions } from '../../hooks/useAccess';
import type { ScreenProps } from '../../navigation/types';
import { AccessForm } from './AccessForm';

export function EditAccessScreen({
  navigation,
  route,
}: ScreenProps<'EditAccess'>): ReactNode {
  const { access } = route.params;
  const { t } = useTranslation();
  const { updateAccess } = useAccessActions();

  async function saveTerms({
    carId,
    inviteEmail,
    role,
    ...changes
  }: CreateAccessRequest): Promise<void> {
    await updateAccess(access.id, changes);
    navigation.goBack();
  }

  return (
    <AccessForm
      access={access}
      submitLabel={t('common.save')}
      onSubmit={saveTerms}
    />
  );
}
