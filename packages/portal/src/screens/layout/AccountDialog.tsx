import { addAddressBreaks, APPEARANCES } from '@fobless/shared';
import type { User } from '@fobless/shared';
import { LogOut, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Field } from '../../components/Field';
import { Select } from '../../components/Select';
import { Stack } from '../../components/Stack';
import { useHasDrafts } from '../../hooks/useDrafts';
import { useSignOut } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import { LanguageSelect } from './LanguageSelect';

interface AccountDialogProps {
  user: User;
  isOpen: boolean;
  onClose: () => void;
}

export function AccountDialog({
  user,
  ...props
}: AccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const { appearance, changeSettings } = useSettings();
  const hasDrafts = useHasDrafts();
  const signOut = useSignOut();
  return (
    <Dialog
      title={user.displayName}
      subtitle={addAddressBreaks(user.email)}
      {...props}
    >
      <Stack>
        <Field label={t('common.language')}>
          {controlProps => <LanguageSelect variant="field" {...controlProps} />}
        </Field>
        <Field label={t('common.appearance')}>
          {controlProps => (
            <Select
              {...controlProps}
              variant="field"
              value={appearance}
              options={APPEARANCES.map(value => ({
                value,
                label: t(`common.appearances.${value}`),
              }))}
              onChange={value => changeSettings({ appearance: value })}
            />
          )}
        </Field>
        {hasDrafts && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={t('auth.signOutDiscards')}
          />
        )}
        <ErrorBanner error={signOut.error} />
        <Button
          variant="danger"
          size="large"
          icon={LogOut}
          isBusy={signOut.status === 'running'}
          onClick={() => signOut.run()}
        >
          {t('auth.signOut')}
        </Button>
      </Stack>
    </Dialog>
  );
}
