// The push that reports how a command ended.
import type { CommandType, Locale } from '@fobless/shared';

interface CommandResultTexts {
  commandNames: Record<CommandType, string>;
  done: string;
  failed: string;
  timeout: string;
  mayHaveRun: string;
  immobilizePending: string;
}

export const COMMAND_RESULT_TEXTS: Record<Locale, CommandResultTexts> = {
  en: {
    commandNames: {
      lock: 'Lock',
      unlock: 'Unlock',
      hazards: 'Hazards',
      startPermit: 'Start permit',
      immobilize: 'Immobilize',
      release: 'Release immobilizer',
      remoteStart: 'Remote start',
      heater: 'Heater',
      siren: 'Siren',
    },
    done: 'Done. The car confirmed it.',
    failed: "That didn't work. Open Fobless to check the car.",
    timeout: 'Car not reachable; try again.',
    mayHaveRun:
      "The car didn't confirm it, but it may have worked. Check the car's status.",
    immobilizePending:
      "The car hasn't confirmed it yet. Fobless will try again when the car connects or its engine stops.",
  },
  de: {
    commandNames: {
      lock: 'Verriegeln',
      unlock: 'Entriegeln',
      hazards: 'Warnblinker',
      startPermit: 'Startfreigabe',
      immobilize: 'Wegfahrsperre aktivieren',
      release: 'Wegfahrsperre aufheben',
      remoteStart: 'Fernstart',
      heater: 'Standheizung',
      siren: 'Sirene',
    },
    done: 'Erledigt. Das Auto hat es bestätigt.',
    failed: 'Das hat nicht geklappt. Öffne Fobless und prüfe das Auto.',
    timeout: 'Auto nicht erreichbar; versuche es erneut.',
    mayHaveRun:
      'Das Auto hat es nicht bestätigt, aber vielleicht hat es geklappt. Prüfe den Status.',
    immobilizePending:
      'Das Auto hat es noch nicht bestätigt. Fobless versucht es erneut, sobald es erreichbar oder der Motor aus ist.',
  },
  pl: {
    commandNames: {
      lock: 'Zamknięcie',
      unlock: 'Otwarcie',
      hazards: 'Światła awaryjne',
      startPermit: 'Zgoda na start',
      immobilize: 'Blokada rozruchu',
      release: 'Zdjęcie blokady rozruchu',
      remoteStart: 'Zdalny rozruch',
      heater: 'Ogrzewanie postojowe',
      siren: 'Syrena',
    },
    done: 'Gotowe. Auto potwierdziło polecenie.',
    failed: 'Nie udało się. Otwórz Fobless i sprawdź auto.',
    timeout: 'Brak łączności z autem; spróbuj ponownie.',
    mayHaveRun:
      'Auto nie potwierdziło polecenia, ale mogło je wykonać. Sprawdź jego stan.',
    immobilizePending:
      'Auto jeszcze nie potwierdziło polecenia. Fobless ponowi próbę, gdy auto się połączy lub zgasi silnik.',
  },
  cs: {
    commandNames: {
      lock: 'Zamknutí',
      unlock: 'Odemknutí',
      hazards: 'Výstražná světla',
      startPermit: 'Povolení startu',
      immobilize: 'Zablokování startu',
      release: 'Odblokování startu',
      remoteStart: 'Dálkový start',
      heater: 'Nezávislé topení',
      siren: 'Siréna',
    },
    done: 'Hotovo. Auto příkaz potvrdilo.',
    failed: 'Nepodařilo se. Otevřete Fobless a zkontrolujte auto.',
    timeout: 'Auto není dostupné; zkuste to znovu.',
    mayHaveRun:
      'Auto příkaz nepotvrdilo, ale mohlo ho provést. Zkontrolujte jeho stav.',
    immobilizePending:
      'Auto příkaz zatím nepotvrdilo. Fobless to zkusí znovu, až se auto připojí nebo vypne motor.',
  },
};
