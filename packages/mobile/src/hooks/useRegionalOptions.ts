import { useTranslation } from 'react-i18next';
import type { OptionSource } from '../components/forms/SearchableField';
import type { ListOption } from '../components/sheets/OptionRow';
import {
  COMMON_CURRENCY_CODES,
  OTHER_CURRENCY_CODES,
} from '../config/currencies';
import { TIME_ZONE_REGIONS } from '../config/timeZones';
import { useFormat } from '../context/FormatContext';

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function sortByLabel(
  options: ListOption<string>[],
  language: string
): ListOption<string>[] {
  const collator = new Intl.Collator(language);
  return options.sort((first, second) =>
    collator.compare(first.label, second.label)
  );
}

export function useCurrencyOptions(): OptionSource {
  const { i18n } = useTranslation();
  const { formatCurrencyName } = useFormat();

  function createOption(code: string): ListOption<string> {
    return { value: code, label: formatCurrencyName(code), subtitle: code };
  }

  return {
    getLabel: formatCurrencyName,
    listOptions: () => [
      ...COMMON_CURRENCY_CODES.map(createOption),
      ...sortByLabel(
        splitWords(OTHER_CURRENCY_CODES).map(createOption),
        i18n.language
      ),
    ],
  };
}

/** Names each time zone after its city. A city without a translation keeps its IANA spelling. */
export function useTimeZoneOptions(): OptionSource {
  const { t, i18n } = useTranslation();

  function getCityName(timeZone: string): string {
    const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
    return t(`cars.cities.${city}`, city.replaceAll('_', ' '));
  }

  return {
    getLabel: getCityName,
    listOptions: () =>
      TIME_ZONE_REGIONS.flatMap(({ region, locations }) =>
        sortByLabel(
          splitWords(locations).map(location => ({
            value: `${region}/${location}`,
            label: getCityName(location),
            subtitle: t(`cars.regions.${region}`),
          })),
          i18n.language
        )
      ),
  };
}
