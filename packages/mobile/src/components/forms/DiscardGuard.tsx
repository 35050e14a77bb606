import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface DiscardGuardProps {
  /** The result of `useRequestForm`. */
  form: { hasUnsavedChanges: boolean };
}

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function DiscardGuard({ form }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(form.hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action)
  );

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon={Pencil}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
