// What emergency contacts and the assistance desk read besides the alert itself.
import type { Locale } from '@fobless/shared';

interface EmergencyContactTexts {
  contactNote: string;
  automaticMessageNote: string;
  testTitle: string;
  formatTestBody: (ownerName: string, car: string) => string;
}

export const EMERGENCY_CONTACT_TEXTS: Record<Locale, EmergencyContactTexts> = {
  en: {
    contactNote: "The car's owner has listed you as an emergency contact.",
    automaticMessageNote:
      'This message is automatic. Fobless does not call the emergency services.',
    testTitle: 'Fobless test, not an emergency',
    formatTestBody: (ownerName, car) =>
      `${ownerName} has listed you as an emergency contact for ${car}. If the car crashes, you will get a message with its position.`,
  },
  de: {
    contactNote: 'Du bist als Notfallkontakt für dieses Auto eingetragen.',
    automaticMessageNote:
      'Diese Nachricht wurde automatisch gesendet. Fobless setzt keinen Notruf ab.',
    testTitle: 'Fobless-Test, kein Notfall',
    formatTestBody: (ownerName, car) =>
      `${ownerName} hat dich als Notfallkontakt für ${car} eingetragen. Bei einem Unfall erhältst du eine Nachricht mit dem Standort des Autos.`,
  },
  pl: {
    contactNote: 'Jesteś kontaktem alarmowym dla tego auta.',
    automaticMessageNote:
      'To wiadomość automatyczna. Fobless nie wzywa służb ratunkowych.',
    testTitle: 'Test Fobless, nic się nie stało',
    formatTestBody: (ownerName, car) =>
      `${ownerName} wskazuje Cię jako kontakt alarmowy dla auta ${car}. W razie wypadku otrzymasz wiadomość z jego lokalizacją.`,
  },
  cs: {
    contactNote: 'Jste nouzovým kontaktem pro toto auto.',
    automaticMessageNote:
      'Tato zpráva je automatická. Fobless nevolá záchranné složky.',
    testTitle: 'Test Fobless, nic se nestalo',
    formatTestBody: (ownerName, car) =>
      `${ownerName} vás uvádí jako nouzový kontakt pro auto ${car}. Při nehodě dostanete zprávu s jeho polohou.`,
  },
};
