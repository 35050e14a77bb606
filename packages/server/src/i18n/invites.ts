// The mail and the push of an invite.
import type { Locale } from '@fobless/shared';

interface InviteTexts {
  formatDriverTitle: (ownerName: string, carName: string) => string;
  formatRenterTitle: (ownerName: string, carName: string) => string;
  formatRentalTerms: (period: string) => string;
  formatInstructions: (inviteEmail: string) => string;
  action: string;
  formatSenderNote: (ownerEmail: string) => string;
  pushBody: string;
}

export const INVITE_TEXTS: Record<Locale, InviteTexts> = {
  en: {
    formatDriverTitle: (owner, car) => `${owner} invited you to drive ${car}`,
    formatRenterTitle: (owner, car) => `${owner} invited you to rent ${car}`,
    formatRentalTerms: period =>
      `Your rental: ${period}. Your access ends by itself afterwards. The owner can see the car's position during the rental.`,
    formatInstructions: email =>
      `With Fobless, your phone is the car key. To accept, install the app, enter the server address below, and sign in or create an account with ${email}.`,
    action: 'Open the invite',
    formatSenderNote: email =>
      `Sent by ${email}. If you don't know them, you can ignore this email.`,
    pushBody: 'Open Fobless to accept or decline.',
  },
  de: {
    formatDriverTitle: (owner, car) =>
      `${owner} lädt dich ein, ${car} zu fahren`,
    formatRenterTitle: (owner, car) =>
      `${owner} lädt dich ein, ${car} zu mieten`,
    formatRentalTerms: period =>
      `Deine Miete: ${period}. Danach endet dein Zugriff automatisch. Der Besitzer kann während der Miete den Standort des Autos sehen.`,
    formatInstructions: email =>
      `Mit Fobless wird dein Handy zum Autoschlüssel. Um die Einladung anzunehmen, installiere die App, gib die Serveradresse unten ein und melde dich mit ${email} an oder erstelle damit ein Konto.`,
    action: 'Einladung öffnen',
    formatSenderNote: email =>
      `Gesendet von ${email}. Wenn du die Person nicht kennst, kannst du diese E-Mail ignorieren.`,
    pushBody: 'Öffne Fobless, um anzunehmen oder abzulehnen.',
  },
  pl: {
    formatDriverTitle: (owner, car) =>
      `${owner} zaprasza Cię do korzystania z auta ${car}`,
    formatRenterTitle: (owner, car) =>
      `${owner} proponuje Ci wynajem auta ${car}`,
    formatRentalTerms: period =>
      `Twój wynajem: ${period}. Potem dostęp wygaśnie automatycznie. Podczas wynajmu właściciel widzi lokalizację auta.`,
    formatInstructions: email =>
      `Z Fobless Twój telefon jest kluczykiem do auta. Aby przyjąć zaproszenie, zainstaluj aplikację, wpisz poniższy adres serwera i zaloguj się lub załóż konto, używając adresu ${email}.`,
    action: 'Otwórz zaproszenie',
    formatSenderNote: email =>
      `Nadawca: ${email}. Jeśli nie znasz tej osoby, zignoruj tę wiadomość.`,
    pushBody: 'Otwórz Fobless, aby przyjąć lub odrzucić zaproszenie.',
  },
  cs: {
    formatDriverTitle: (owner, car) => `${owner} vás zve k řízení auta ${car}`,
    formatRenterTitle: (owner, car) =>
      `${owner} vám nabízí pronájem auta ${car}`,
    formatRentalTerms: period =>
      `Váš pronájem: ${period}. Poté váš přístup automaticky skončí. Majitel během pronájmu vidí polohu auta.`,
    formatInstructions: email =>
      `S Fobless je klíčem od auta váš telefon. Pozvánku přijmete tak, že si nainstalujete aplikaci, zadáte adresu serveru uvedenou níže a přihlásíte se nebo si vytvoříte účet s adresou ${email}.`,
    action: 'Otevřít pozvánku',
    formatSenderNote: email =>
      `Odesílatel: ${email}. Pokud tuto osobu neznáte, můžete tento e-mail ignorovat.`,
    pushBody: 'Otevřete Fobless a pozvánku přijměte, nebo odmítněte.',
  },
};
