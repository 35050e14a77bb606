import type { CommandType } from '@fobless/shared';
import type { LucideIcon } from 'lucide-react-native';
import Fan from 'lucide-react-native/icons/fan';
import Heater from 'lucide-react-native/icons/heater';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const COMMAND_ICONS: Record<CommandType, LucideIcon> = {
  lock: Lock,
  unlock: LockOpen,
  hazards: TriangleAlert,
  startPermit: KeyRound,
  immobilize: ShieldBan,
  release: ShieldCheck,
  remoteStart: Fan,
  heater: Heater,
  siren: Siren,
};
