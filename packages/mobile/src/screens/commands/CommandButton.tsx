import { isCommandOffered } from '@fobless/shared';
import type { Car, CommandType } from '@fobless/shared';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import {
  useCommandActions,
  useGetDisabledReason,
} from '../../hooks/useCommands';

interface CommandButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isCompact'
> {
  car: Car;
  type: CommandType;
}

/** Runs one command. It is absent if the command is not offered, and disabled if it is refused. */
export function CommandButton({
  car,
  type,
  variant,
  isCompact,
}: CommandButtonProps): ReactNode {
  const { t } = useTranslation();
  const { requestCommand } = useCommandActions();
  const disabledReason = useGetDisabledReason()(car, type);
  if (!isCommandOffered(car, type)) {
    return null;
  }
  return (
    <Button
      variant={variant}
      isCompact={isCompact}
      icon={isCompact ? undefined : COMMAND_ICONS[type]}
      label={t(`commands.types.${type}.label`)}
      isDisabled={disabledReason !== null}
      accessibilityHint={
        disabledReason ? t(`errors.${disabledReason}`) : undefined
      }
      onPress={() => requestCommand(car, type)}
    />
  );
}
