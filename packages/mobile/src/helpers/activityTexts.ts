import { accessDenialSchema } from '@fobless/shared';
import type {
  AccessChangeType,
  ActivityEntry,
  CommandState,
  CommandType,
  ErrorCode,
} from '@fobless/shared';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Tone } from '../theme/theme';
import { COMMAND_ICONS } from './commandIcons';

const ACCESS_CHANGE_ICONS: Record<AccessChangeType, LucideIcon> = {
  inviteSent: Mail,
  inviteResent: Mail,
  inviteAccepted: UserRoundCheck,
  inviteDeclined: MailX,
  accessUpdated: UserRoundPen,
  accessRevoked: UserRoundX,
  accessLeft: UserRoundX,
  accessExpired: TimerOff,
  rentalEnded: TimerOff,
  transferOffered: ArrowRightLeft,
  transferCancelled: ArrowRightLeft,
  transferDeclined: ArrowRightLeft,
};

// The `errors` texts of these refusals address the refused user, not the owner.
const USER_REFUSALS = [
  ...accessDenialSchema.options,
  'ownerRequired',
  'permissionMissing',
] as const;

interface ActivityDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** Null for an expiry, and where the title names the actor. */
  actorName: string | null;
  reason?: string;
}

function describeRefusal(t: TFunction, refusal: ErrorCode): string {
  const userRefusal = USER_REFUSALS.find(code => code === refusal);
  return userRefusal
    ? t(`sharing.activity.refusals.${userRefusal}`)
    : t(`errors.${refusal}`);
}

function describeCommand(
  t: TFunction,
  type: CommandType,
  state: CommandState
): Pick<ActivityDescription, 'title' | 'tone'> {
  const command = t(`commands.types.${type}.label`);
  if (state === 'done') {
    return { title: t(`sharing.activity.commands.${type}`), tone: 'primary' };
  }
  return state === 'failed' || state === 'timeout'
    ? {
        title: t(`sharing.activity.outcomes.${state}`, { command }),
        tone: 'warning',
      }
    : {
        title: t('sharing.activity.outcomes.running', { command }),
        tone: 'neutral',
      };
}

export function describeActivity(
  t: TFunction,
  entry: ActivityEntry
): ActivityDescription {
  const deletedName = t('sharing.activity.deletedUser');
  const actorName = entry.actor?.displayName ?? deletedName;
  if (entry.type === 'command') {
    return {
      ...describeCommand(t, entry.commandType, entry.state),
      icon: COMMAND_ICONS[entry.commandType],
      actorName,
    };
  }
  if (entry.type === 'commandRefused') {
    return {
      icon: Ban,
      tone: 'danger',
      title: t('sharing.activity.outcomes.refused', {
        command: t(`commands.types.${entry.commandType}.label`),
      }),
      actorName,
      reason: describeRefusal(t, entry.refusal),
    };
  }
  const name = entry.subjectName ?? deletedName;
  return {
    icon: ACCESS_CHANGE_ICONS[entry.type],
    tone: 'neutral',
    title: t(`sharing.activity.changes.${entry.type}`, { name }),
    actorName:
      entry.type === 'accessExpired' || actorName === name ? null : actorName,
  };
}
