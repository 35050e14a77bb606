import type { AddOn, Unit } from '@fobless/shared';
import type { TFunction } from 'i18next';

export const COMMAND_TYPES_BY_ADD_ON = {
  climate: ['remoteStart', 'heater'],
  siren: ['siren'],
} as const;

/** Where `unit` has only one of the add-on's commands, returns that command's name. */
export function getAddOnName(
  t: TFunction,
  { supportedCommands }: Pick<Unit, 'supportedCommands'>,
  addOn: AddOn
): string {
  const types = COMMAND_TYPES_BY_ADD_ON[addOn];
  const supportedTypes = types.filter(
    type => supportedCommands?.includes(type) ?? true
  );
  const [firstType] = supportedTypes;
  return firstType && supportedTypes.length < types.length
    ? t(`commands.types.${firstType}.label`)
    : t(`cars.addOns.${addOn}`);
}
