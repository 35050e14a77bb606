import { findDefaultCar, getLanguageTag, getRemoteData } from '@fobless/shared';
import type { Car, RemoteData } from '@fobless/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import type { CarSelection } from '../context/CarContext';
import { createFormatters } from '../i18n/formatters';
import { accountApi } from '../store/accountApi';
import { useSession } from './useSession';
import { useSettings } from './useSettings';

export function useCars(): RemoteData<Car[]> {
  return getRemoteData(accountApi.useListCarsQuery());
}

/** Selects the car in the URL, or the default car if the URL names none. Null if `cars` lacks it. */
export function useCarSelection(cars: Car[] | undefined): CarSelection | null {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const defaultCarId = useSession().user?.defaultCarId ?? null;
  const [searchParams] = useSearchParams();
  const carId =
    searchParams.get('car') ?? findDefaultCar(cars ?? [], defaultCarId)?.id;

  return useMemo(() => {
    const car = cars?.find(({ id }) => id === carId);
    if (!cars || !car) {
      return null;
    }
    const languageTag = getLanguageTag(locale, [...navigator.languages]);
    return {
      car,
      cars,
      formatters: createFormatters(languageTag, car.timeZone, t),
    };
  }, [cars, carId, locale, t]);
}
