import { usePlatform } from '../context/PlatformContext';
import { dataExportApi } from '../store/dataExportApi';
import { useAppDispatch } from './useAppStore';

/** Returns a function that has the browser download the user's data from a short-lived link. */
export function useDownloadUserData(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { links } = usePlatform();
  return async () => {
    const { url } = await dispatch(
      dataExportApi.endpoints.createDataExportLink.initiate()
    ).unwrap();
    await links.openUrl(url);
  };
}
