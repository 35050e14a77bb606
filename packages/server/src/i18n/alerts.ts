// The text of an alert in a push, a mail or an SMS.
import type { AlertType, Locale } from '@fobless/shared';

interface AlertTexts {
  types: Record<AlertType, { title: string; advice: string }>;
  car: string;
  owner: string;
  time: string;
  position: string;
  lastKnownPosition: string;
  positionUnknown: string;
  openMap: string;
}

export const ALERT_TEXTS: Record<Locale, AlertTexts> = {
  en: {
    types: {
      crash: {
        title: 'Crash detected',
        advice: "Try to reach the driver. If you can't, call 112.",
      },
      breakIn: {
        title: 'Break-in detected',
        advice: "Don't confront anyone. If it is a theft, call the police.",
      },
      tow: {
        title: 'Towing detected',
        advice: 'The car moved while locked with the engine off.',
      },
      unlockedParked: {
        title: 'Left unlocked',
        advice: 'The car is parked and still unlocked.',
      },
      engineLeftOn: {
        title: 'Engine left on',
        advice:
          'The car is standing with the engine running and no recognised driver.',
      },
      lowBattery: {
        title: 'Battery low',
        advice: 'Drive or charge it soon, or the car may not start.',
      },
    },
    car: 'Car',
    owner: 'Owner',
    time: 'Time',
    position: 'Position',
    lastKnownPosition: 'Last known position',
    positionUnknown: 'Position unknown',
    openMap: 'Open map',
  },
  de: {
    types: {
      crash: {
        title: 'Unfall erkannt',
        advice:
          'Versuche, den Fahrer zu erreichen. Gelingt das nicht, wähle die 112.',
      },
      breakIn: {
        title: 'Einbruch erkannt',
        advice: 'Greif nicht selbst ein. Ruf bei einem Diebstahl die Polizei.',
      },
      tow: {
        title: 'Abschleppen erkannt',
        advice: 'Das verriegelte Auto hat sich bei abgestelltem Motor bewegt.',
      },
      unlockedParked: {
        title: 'Nicht verriegelt',
        advice: 'Das Auto ist geparkt und noch nicht verriegelt.',
      },
      engineLeftOn: {
        title: 'Motor läuft noch',
        advice:
          'Das Auto steht mit laufendem Motor, und es wurde kein Fahrer erkannt.',
      },
      lowBattery: {
        title: 'Batterie schwach',
        advice:
          'Fahre bald oder lade die Batterie, sonst springt das Auto vielleicht nicht an.',
      },
    },
    car: 'Auto',
    owner: 'Besitzer',
    time: 'Zeit',
    position: 'Standort',
    lastKnownPosition: 'Letzter bekannter Standort',
    positionUnknown: 'Standort unbekannt',
    openMap: 'Karte öffnen',
  },
  pl: {
    types: {
      crash: {
        title: 'Wykryto wypadek',
        advice:
          'Spróbuj skontaktować się z kierowcą. Jeśli się nie uda, zadzwoń pod 112.',
      },
      breakIn: {
        title: 'Wykryto włamanie',
        advice:
          'Nie interweniuj na własną rękę. Jeśli to kradzież, wezwij policję.',
      },
      tow: {
        title: 'Wykryto holowanie',
        advice: 'Zamknięte auto przemieściło się z wyłączonym silnikiem.',
      },
      unlockedParked: {
        title: 'Auto niezamknięte',
        advice: 'Auto jest zaparkowane i nadal niezamknięte.',
      },
      engineLeftOn: {
        title: 'Silnik nadal pracuje',
        advice: 'Auto stoi z włączonym silnikiem i nie rozpoznano kierowcy.',
      },
      lowBattery: {
        title: 'Słaby akumulator',
        advice:
          'Przejedź się lub naładuj akumulator, bo auto może nie odpalić.',
      },
    },
    car: 'Auto',
    owner: 'Właściciel',
    time: 'Czas',
    position: 'Lokalizacja',
    lastKnownPosition: 'Ostatnia znana lokalizacja',
    positionUnknown: 'Lokalizacja nieznana',
    openMap: 'Otwórz mapę',
  },
  cs: {
    types: {
      crash: {
        title: 'Zjištěna nehoda',
        advice:
          'Zkuste se spojit s řidičem. Pokud se to nepodaří, volejte 112.',
      },
      breakIn: {
        title: 'Zjištěno vloupání',
        advice:
          'Nezasahujte na vlastní pěst. Pokud jde o krádež, volejte policii.',
      },
      tow: {
        title: 'Zjištěn odtah',
        advice: 'Zamčené auto se pohnulo s vypnutým motorem.',
      },
      unlockedParked: {
        title: 'Auto zůstalo odemčené',
        advice: 'Auto je zaparkované a stále odemčené.',
      },
      engineLeftOn: {
        title: 'Motor stále běží',
        advice: 'Auto stojí s běžícím motorem a řidič nebyl rozpoznán.',
      },
      lowBattery: {
        title: 'Slabá baterie',
        advice:
          'Brzy se projeďte nebo baterii dobijte, jinak auto nemusí nastartovat.',
      },
    },
    car: 'Auto',
    owner: 'Majitel',
    time: 'Čas',
    position: 'Poloha',
    lastKnownPosition: 'Poslední známá poloha',
    positionUnknown: 'Poloha není známa',
    openMap: 'Otevřít mapu',
  },
};
