import type { Car } from '@fobless/shared';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Columns } from '../../components/layout/Columns';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useCarActions } from '../../hooks/useCars';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/theme';
import { CommandButton } from '../commands/CommandButton';

const STYLE_BY_STATE = {
  allowed: { icon: ShieldCheck, tone: 'success' },
  blocked: { icon: ShieldBan, tone: 'danger' },
  pending: { icon: ShieldAlert, tone: 'warning' },
  unknown: { icon: Shield, tone: 'neutral' },
} as const;

function getImmobilizerState({
  status,
  isImmobilizePending,
}: Car): keyof typeof STYLE_BY_STATE {
  if (status?.immobilized) {
    return 'blocked';
  }
  if (isImmobilizePending) {
    return 'pending';
  }
  return status?.immobilized === false ? 'allowed' : 'unknown';
}

interface ImmobilizerRowProps {
  car: Car;
}

export function ImmobilizerRow({ car }: ImmobilizerRowProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { cancelPendingImmobilize } = useCarActions();
  const cancel = useAction(() => cancelPendingImmobilize(car.id));
  const state = getImmobilizerState(car);
  // While the state is unknown, the owner may need either command.
  const immobilizeButton = (state === 'allowed' || state === 'unknown') && (
    <CommandButton car={car} type="immobilize" variant="dangerSoft" isCompact />
  );
  const releaseButton = (state === 'blocked' || state === 'unknown') && (
    <CommandButton car={car} type="release" variant="soft" isCompact />
  );
  const cancelButton = state === 'pending' && (
    <Button
      variant="soft"
      isCompact
      label={t('common.cancel')}
      isLoading={cancel.isRunning}
      onPress={cancel.run}
    />
  );
  const hasButtonsBelow = isNarrow || state === 'unknown';

  return (
    <>
      <ListRow
        leading={<IconTile {...STYLE_BY_STATE[state]} />}
        title={t('dashboard.immobilizer')}
        subtitle={
          state === 'allowed' && car.isStartPermitRequired
            ? t('dashboard.immobilizerStates.needsPermit')
            : t(`dashboard.immobilizerStates.${state}`)
        }
        trailing={
          !hasButtonsBelow &&
          (immobilizeButton || releaseButton || cancelButton)
        }
      />
      {hasButtonsBelow && (
        <View style={styles.buttons}>
          <Columns>
            {immobilizeButton}
            {releaseButton}
            {cancelButton}
          </Columns>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { paddingBottom: spacing.md } });
