// Account mail and the page that a mailed link opens.
import type { Locale } from '@fobless/shared';

interface CodeMailTexts {
  title: string;
  body: string;
  action: string;
}

interface AccountTexts {
  'sign-in': CodeMailTexts;
  'reset-password': CodeMailTexts;
  'confirm-email': CodeMailTexts;
  formatCodeNote: (code: string) => string;
  ignoreNote: string;
  linkPage: CodeMailTexts & { formatServerNote: (serverUrl: string) => string };
}

export const ACCOUNT_TEXTS: Record<Locale, AccountTexts> = {
  en: {
    'sign-in': {
      title: 'Sign in to Fobless',
      body: 'Use this link to sign in. It works once, for 15 minutes.',
      action: 'Sign in',
    },
    'reset-password': {
      title: 'Reset your Fobless password',
      body: 'Open this link on your phone to choose a new password. It works once, for 15 minutes.',
      action: 'Choose a new password',
    },
    'confirm-email': {
      title: 'Confirm your email for Fobless',
      body: 'Open this link on the phone where you created your account. It works for 24 hours.',
      action: 'Confirm email',
    },
    formatCodeNote: code =>
      `On another device? Enter this code instead: ${code}`,
    ignoreNote:
      "If you didn't ask for this email, you can ignore it. Never share the link or the code.",
    linkPage: {
      title: 'Continue in the app',
      body: 'Open this page on the phone where Fobless is installed.',
      action: 'Open Fobless',
      formatServerNote: serverUrl => `Server address: ${serverUrl}`,
    },
  },
  de: {
    'sign-in': {
      title: 'Bei Fobless anmelden',
      body: 'Melde dich mit diesem Link an. Er gilt einmal und 15 Minuten lang.',
      action: 'Anmelden',
    },
    'reset-password': {
      title: 'Fobless-Passwort zurücksetzen',
      body: 'Öffne diesen Link auf deinem Handy, um ein neues Passwort festzulegen. Er gilt einmal und 15 Minuten lang.',
      action: 'Neues Passwort festlegen',
    },
    'confirm-email': {
      title: 'E-Mail-Adresse für Fobless bestätigen',
      body: 'Öffne diesen Link auf dem Handy, auf dem du dein Konto erstellt hast. Er gilt 24 Stunden lang.',
      action: 'E-Mail-Adresse bestätigen',
    },
    formatCodeNote: code =>
      `An einem anderen Gerät? Gib stattdessen diesen Code ein: ${code}`,
    ignoreNote:
      'Wenn du diese E-Mail nicht angefordert hast, kannst du sie ignorieren. Gib Link und Code nie weiter.',
    linkPage: {
      title: 'Weiter in der App',
      body: 'Öffne diese Seite auf dem Handy, auf dem Fobless installiert ist.',
      action: 'Fobless öffnen',
      formatServerNote: serverUrl => `Serveradresse: ${serverUrl}`,
    },
  },
  pl: {
    'sign-in': {
      title: 'Zaloguj się do Fobless',
      body: 'Zaloguj się za pomocą tego linku. Jest jednorazowy i ważny przez 15 minut.',
      action: 'Zaloguj się',
    },
    'reset-password': {
      title: 'Zresetuj hasło do Fobless',
      body: 'Otwórz ten link w telefonie, aby ustawić nowe hasło. Jest jednorazowy i ważny przez 15 minut.',
      action: 'Ustaw nowe hasło',
    },
    'confirm-email': {
      title: 'Potwierdź adres e-mail w Fobless',
      body: 'Otwórz ten link w telefonie, na którym utworzono konto. Jest ważny przez 24 godziny.',
      action: 'Potwierdź adres e-mail',
    },
    formatCodeNote: code => `Używasz innego urządzenia? Wpisz ten kod: ${code}`,
    ignoreNote:
      'Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Nie udostępniaj nikomu linku ani kodu.',
    linkPage: {
      title: 'Kontynuuj w aplikacji',
      body: 'Otwórz tę stronę w telefonie z zainstalowaną aplikacją Fobless.',
      action: 'Otwórz Fobless',
      formatServerNote: serverUrl => `Adres serwera: ${serverUrl}`,
    },
  },
  cs: {
    'sign-in': {
      title: 'Přihlášení do Fobless',
      body: 'Přihlaste se tímto odkazem. Je jednorázový a platí 15 minut.',
      action: 'Přihlásit se',
    },
    'reset-password': {
      title: 'Obnovení hesla do Fobless',
      body: 'Otevřete tento odkaz v telefonu a zvolte si nové heslo. Je jednorázový a platí 15 minut.',
      action: 'Zvolit nové heslo',
    },
    'confirm-email': {
      title: 'Potvrďte svůj e-mail pro Fobless',
      body: 'Otevřete tento odkaz v telefonu, ve kterém jste si vytvořili účet. Platí 24 hodin.',
      action: 'Potvrdit e-mail',
    },
    formatCodeNote: code =>
      `Jste na jiném zařízení? Zadejte tento kód: ${code}`,
    ignoreNote:
      'Pokud jste o tento e-mail nežádali, můžete ho ignorovat. Odkaz ani kód nikomu nesdělujte.',
    linkPage: {
      title: 'Pokračujte v aplikaci',
      body: 'Otevřete tuto stránku v telefonu, ve kterém máte Fobless.',
      action: 'Otevřít Fobless',
      formatServerNote: serverUrl => `Adresa serveru: ${serverUrl}`,
    },
  },
};
