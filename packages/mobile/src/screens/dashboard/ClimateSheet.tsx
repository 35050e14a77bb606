import { isCommandOffered } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/Icon';
import { DividedList } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { COMMAND_TYPES_BY_ADD_ON } from '../../helpers/addOnTexts';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import {
  useCommandActions,
  useGetDisabledReason,
} from '../../hooks/useCommands';

const CLIMATE_TYPES = COMMAND_TYPES_BY_ADD_ON.climate;

interface ClimateSheetProps extends SheetProps {
  car: Car;
}

/** The choice between a remote start and the auxiliary heater. */
export function ClimateSheet({
  car,
  isOpen,
  onClose,
}: ClimateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { requestCommand } = useCommandActions();
  const getDisabledReason = useGetDisabledReason();

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text role="heading" variant="heading">
        {t('commands.climate')}
      </Text>
      <DividedList>
        {CLIMATE_TYPES.filter(type => isCommandOffered(car, type)).map(type => {
          const disabledReason = getDisabledReason(car, type);
          return (
            <ListRow
              key={type}
              leading={
                <IconTile
                  icon={COMMAND_ICONS[type]}
                  tone={disabledReason ? 'neutral' : 'primary'}
                />
              }
              title={t(`commands.types.${type}.label`)}
              subtitle={
                disabledReason
                  ? t(`errors.${disabledReason}`)
                  : t(`commands.types.${type}.summary`)
              }
              isDisabled={disabledReason !== null}
              onPress={() => {
                onClose();
                requestCommand(car, type);
              }}
            />
          );
        })}
      </DividedList>
    </Sheet>
  );
}
