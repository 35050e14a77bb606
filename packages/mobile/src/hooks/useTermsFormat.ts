import { capitalizeText, joinDetails, PERMISSIONS } from '@fobless/shared';
import type { Permission } from '@fobless/shared';
import { useTranslation } from 'react-i18next';
import type { AccessTerms } from '../helpers/accessTerms';
import { useSlotFormat } from './useSlotFormat';

interface TermsFormat {
  /** `Any time`, `Only when booked · until Sun 31 Jan, 20:00`, or a rental's slot. */
  formatValidity: (terms: AccessTerms) => string;
  /** `Any time · lock, start` */
  formatTerms: (terms: AccessTerms) => string;
}

export function useTermsFormat(): TermsFormat {
  const { t } = useTranslation();
  const { formatDeadline, formatSlot } = useSlotFormat();

  function formatValidity({
    validFrom,
    validTo,
    requiresBooking,
  }: AccessTerms): string {
    const text = joinDetails(
      requiresBooking && t('sharing.terms.onlyWhenBooked'),
      validFrom &&
        validTo &&
        formatSlot({ startAt: validFrom, endAt: validTo }),
      validFrom &&
        !validTo &&
        t('sharing.terms.from', { time: formatDeadline(validFrom) }),
      !validFrom &&
        validTo &&
        t('sharing.terms.until', { time: formatDeadline(validTo) })
    );
    return capitalizeText(text || t('sharing.terms.anyTime'));
  }

  function formatPermissions(permissions: Permission[]): string {
    if (permissions.length === PERMISSIONS.length) {
      return t('sharing.terms.allPermissions');
    }
    const names = permissions.map(permission =>
      t(`sharing.permissions.${permission}.short`)
    );
    return names.join(', ') || t('sharing.terms.statusOnly');
  }

  return {
    formatValidity,
    formatTerms: terms =>
      joinDetails(formatValidity(terms), formatPermissions(terms.permissions)),
  };
}
