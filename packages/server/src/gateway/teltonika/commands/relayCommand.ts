// `setdigout`, which switches the digital outputs that drive relays.
import { SECOND_MS } from '@fobless/shared';
import type { OutputNumber } from '../schemas';
import type { CommandResult, TrackerCommand } from './TrackerCommand';

const UNCHANGED_STATE = '?';

interface RelayOptions {
  output: OutputNumber;
  /** The command lists a state and a timeout for each of the tracker's outputs. */
  outputCount: number;
  durationMs: number;
}

/** A reply covers every output, and says `IGNORED` for those that were left unchanged. */
function parseRelayReply(
  reply: string,
  output: OutputNumber
): CommandResult | null {
  const failurePattern = new RegExp(
    `DOUT${output}:(IGNORED|1 Timeout:INFINITY)`
  );
  const successPattern = new RegExp(
    `DOUT${output}:(Already set to )?1|DOUTS are set to:.{${output - 1}}1`
  );
  if (failurePattern.test(reply)) {
    return 'relayFailed';
  }
  return successPattern.test(reply) ? 'done' : null;
}

/** The tracker applies the time limit itself, so it also holds without a connection. */
export function createRelayCommand({
  output,
  outputCount,
  durationMs,
}: RelayOptions): TrackerCommand {
  const states = Array<string>(outputCount).fill(UNCHANGED_STATE);
  const timeoutsSeconds = Array<number>(outputCount)
    .fill(0)
    .with(output - 1, durationMs / SECOND_MS);
  const onStates = states.with(output - 1, '1').join('');
  const offStates = states.with(output - 1, '0').join('');
  return {
    text: `setdigout ${onStates} ${timeoutsSeconds.join(' ')}`,
    rollbackText: `setdigout ${offStates}`,
    parseReply: reply => parseRelayReply(reply, output),
  };
}
