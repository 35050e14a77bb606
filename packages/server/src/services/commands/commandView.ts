import type { Command } from '@fobless/shared';
import type { CommandRow } from './queries';

export function createCommandView({
  unitId,
  isResultPushRequested,
  ...command
}: CommandRow): Command {
  return command;
}
