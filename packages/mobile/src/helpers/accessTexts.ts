import type { AccessDetails } from '@fobless/shared';
import type { TFunction } from 'i18next';
import type { AccessPhase } from './accessTerms';
import type { Tone } from '../theme/theme';

const TONES_BY_PHASE: Record<AccessPhase, Tone> = {
  invited: 'warning',
  upcoming: 'primary',
  active: 'success',
  expired: 'neutral',
  revoked: 'neutral',
};

export function describePhase(
  t: TFunction,
  phase: AccessPhase
): { label: string; tone: Tone } {
  return { label: t(`sharing.phases.${phase}`), tone: TONES_BY_PHASE[phase] };
}

/** A person has no name until they accept. */
export function getPersonName({
  displayName,
  inviteEmail,
}: AccessDetails): string {
  return displayName ?? inviteEmail;
}

export function describeInvite(
  t: TFunction,
  { rental, owner, carName }: AccessDetails
): string {
  return t(
    rental ? 'sharing.invite.renterTitle' : 'sharing.invite.driverTitle',
    {
      ownerName: owner.displayName,
      carName,
    }
  );
}
