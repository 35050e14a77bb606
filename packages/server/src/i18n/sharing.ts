// Pushes about bookings, rentals and transfers.
import type { Locale, RentalEndWarning } from '@fobless/shared';

export type BookingChange =
  'assigned' | 'requested' | 'approved' | 'declined' | 'moved' | 'cancelled';

export type TransferChange = 'offered' | 'accepted' | 'declined';

interface SharingTexts {
  bookingChanges: Record<BookingChange, string>;
  formatTimeLeft: (minuteCount: number) => string;
  formatReminder: (ownerContact: string) => string;
  rentalEndWarnings: Record<RentalEndWarning, string>;
  formatRentalEndAdvice: (renterName: string) => string;
  transferTitle: string;
  transferChanges: Record<TransferChange, (actorName: string) => string>;
}

export const SHARING_TEXTS: Record<Locale, SharingTexts> = {
  en: {
    bookingChanges: {
      assigned: 'Booked for you',
      requested: 'Booking request',
      approved: 'Booking approved',
      declined: 'Booking declined',
      moved: 'Booking changed',
      cancelled: 'Booking cancelled',
    },
    formatTimeLeft: minuteCount => `${minuteCount} min left`,
    formatReminder: contact =>
      `Park and lock the car before your booking ends. Need more time? Ask ${contact}.`,
    rentalEndWarnings: {
      leftRunning: 'Rental ended with the engine running',
      leftUnlocked: 'Rental ended with the car unlocked',
    },
    formatRentalEndAdvice: name =>
      `${name} can no longer control the car. Extend the rental or lock the car.`,
    transferTitle: 'Car transfer',
    transferChanges: {
      offered: name => `${name} wants to make you the owner.`,
      accepted: name => `${name} is now the owner.`,
      declined: name => `${name} declined. The car stays yours.`,
    },
  },
  de: {
    bookingChanges: {
      assigned: 'Für dich gebucht',
      requested: 'Buchungsanfrage',
      approved: 'Buchung bestätigt',
      declined: 'Buchung abgelehnt',
      moved: 'Buchung geändert',
      cancelled: 'Buchung storniert',
    },
    formatTimeLeft: minuteCount => `Noch ${minuteCount} Min.`,
    formatReminder: contact =>
      `Parke und verriegle das Auto, bevor deine Buchung endet. Du brauchst mehr Zeit? Frag ${contact}.`,
    rentalEndWarnings: {
      leftRunning: 'Miete beendet, der Motor läuft',
      leftUnlocked: 'Miete beendet, das Auto ist entriegelt',
    },
    formatRentalEndAdvice: name =>
      `${name} kann das Auto nicht mehr bedienen. Verlängere die Miete oder verriegle das Auto.`,
    transferTitle: 'Übertragung des Autos',
    transferChanges: {
      offered: name => `${name} möchte dir das Auto übertragen.`,
      accepted: name => `Das Auto gehört jetzt ${name}.`,
      declined: name => `${name} hat abgelehnt. Das Auto bleibt deins.`,
    },
  },
  pl: {
    bookingChanges: {
      assigned: 'Rezerwacja dla Ciebie',
      requested: 'Prośba o rezerwację',
      approved: 'Rezerwacja zatwierdzona',
      declined: 'Rezerwacja odrzucona',
      moved: 'Rezerwacja zmieniona',
      cancelled: 'Rezerwacja anulowana',
    },
    formatTimeLeft: minuteCount => `Jeszcze ${minuteCount} min`,
    formatReminder: contact =>
      `Zaparkuj i zamknij auto przed końcem rezerwacji. Potrzebujesz więcej czasu? Kontakt: ${contact}.`,
    rentalEndWarnings: {
      leftRunning: 'Wynajem zakończony, silnik pracuje',
      leftUnlocked: 'Wynajem zakończony, auto jest otwarte',
    },
    formatRentalEndAdvice: name =>
      `${name} nie może już sterować autem. Przedłuż wynajem lub zamknij auto.`,
    transferTitle: 'Przekazanie auta',
    transferChanges: {
      offered: name => `${name} chce przekazać Ci to auto.`,
      accepted: name => `Właścicielem jest teraz ${name}.`,
      declined: name => `${name} odrzuca propozycję. Auto pozostaje Twoje.`,
    },
  },
  cs: {
    bookingChanges: {
      assigned: 'Rezervace pro vás',
      requested: 'Žádost o rezervaci',
      approved: 'Rezervace schválena',
      declined: 'Rezervace zamítnuta',
      moved: 'Rezervace změněna',
      cancelled: 'Rezervace zrušena',
    },
    formatTimeLeft: minuteCount => `Ještě ${minuteCount} min`,
    formatReminder: contact =>
      `Před koncem rezervace auto zaparkujte a zamkněte. Potřebujete víc času? Kontakt: ${contact}.`,
    rentalEndWarnings: {
      leftRunning: 'Pronájem skončil, motor běží',
      leftUnlocked: 'Pronájem skončil, auto je odemčené',
    },
    formatRentalEndAdvice: name =>
      `${name} už nemůže auto ovládat. Prodlužte pronájem, nebo auto zamkněte.`,
    transferTitle: 'Převod auta',
    transferChanges: {
      offered: name => `${name} na vás chce převést toto auto.`,
      accepted: name => `Majitelem je nyní ${name}.`,
      declined: name => `${name} převod odmítá. Auto zůstává vaše.`,
    },
  },
};
