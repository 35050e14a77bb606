// Pushes a command's result to a user who closed its sheet before the end.
import { isFinalCommandState } from '@fobless/shared';
import type { Command, Locale } from '@fobless/shared';
import type { Database } from '../../db/query';
import { COMMAND_RESULT_TEXTS } from '../../i18n/commandResults';
import { queueNotification } from '../notifications/queue';
import type { NotificationText } from '../notifications/queue';
import type { CommandRow } from './queries';
import { selectResultPushRequest } from './resultPushQueries';
import type { ResultPushRequest } from './resultPushQueries';

function renderResultText(
  { type, state, mayHaveRun }: Command,
  { carName, isImmobilizePending }: ResultPushRequest,
  locale: Locale
): NotificationText {
  const texts = COMMAND_RESULT_TEXTS[locale];
  const title = `${carName}: ${texts.commandNames[type]}`;
  if (state === 'done') {
    return { title, body: texts.done };
  }
  if (type === 'immobilize' && isImmobilizePending) {
    return { title, body: texts.immobilizePending };
  }
  if (mayHaveRun) {
    return { title, body: texts.mayHaveRun };
  }
  return { title, body: state === 'timeout' ? texts.timeout : texts.failed };
}

export async function queueResultPushIfRequested(
  db: Database,
  command: CommandRow
): Promise<void> {
  const { id, carId, state, updatedAt } = command;
  const request =
    command.isResultPushRequested &&
    isFinalCommandState(state) &&
    (await selectResultPushRequest(db, id));
  if (request) {
    await queueNotification(
      db,
      {
        userId: request.userId,
        carId,
        key: `commandResult:${id}`,
        target: { screen: 'car', carId },
        channel: state === 'done' ? 'updates' : 'warnings',
        renderText: locale => renderResultText(command, request, locale),
      },
      new Date(updatedAt)
    );
  }
}
