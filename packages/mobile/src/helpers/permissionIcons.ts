import type { Permission } from '@fobless/shared';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { COMMAND_ICONS } from './commandIcons';

export const PERMISSION_ICONS: Record<Permission, LucideIcon> = {
  lock: COMMAND_ICONS.lock,
  start: COMMAND_ICONS.startPermit,
  viewLocation: MapPin,
  hazards: COMMAND_ICONS.hazards,
  climate: COMMAND_ICONS.remoteStart,
  siren: COMMAND_ICONS.siren,
  viewStats: Route,
};
