// The background work of driver recognition.
import { MINUTE_MS } from '@fobless/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import {
  setMonitoredDevices,
  stopConnectionMonitor,
} from '../services/connectionMonitor';
import { deviceConnected } from '../store/recognitionSlice';
import { reportConnections } from '../store/reportConnections';
import { useAppDispatch, useAppSelector } from './useAppStore';
import {
  useBluetoothState,
  useEnrolmentsRefresh,
  useRecognition,
} from './useRecognition';
import { useIsForeground, useIsOnline } from './useRuntime';

const REPORT_RETRY_INTERVAL_MS = MINUTE_MS;

function useReportRetries(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasPendingConnections = useAppSelector(
    state => state.recognition.pendingConnections.length > 0
  );

  useEffect(() => {
    if (isOnline) {
      void dispatch(reportConnections());
    }
  }, [dispatch, isOnline]);

  useEffect(() => {
    if (isOnline && hasPendingConnections) {
      const timer = setInterval(
        () => void dispatch(reportConnections()),
        REPORT_RETRY_INTERVAL_MS
      );
      return () => clearInterval(timer);
    }
  }, [dispatch, isOnline, hasPendingConnections]);
}

/**
 * Reports each connection to an enrolled device. The effects have no cleanup, because
 * monitoring must outlast Android's activity. The store stops it when the session ends.
 */
export function useConnectionMonitoring(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bluetooth } = usePlatform();
  const { isEnabled, enrolments } = useRecognition();
  const bluetoothState = useBluetoothState();
  const isForeground = useIsForeground();
  const isMonitoring = isEnabled && enrolments.length > 0;
  const hasPermission = bluetoothState === 'on' || bluetoothState === 'off';
  useEnrolmentsRefresh();
  useReportRetries();

  useEffect(() => {
    if (!isMonitoring) {
      stopConnectionMonitor(bluetooth);
      return;
    }
    const bluetoothIds = enrolments.map(enrolment => enrolment.bluetoothId);
    setMonitoredDevices(bluetooth, bluetoothIds, (bluetoothId, isConnected) => {
      if (isConnected) {
        const connectedAt = new Date().toISOString();
        dispatch(deviceConnected({ bluetoothId, connectedAt }));
      }
      // A disconnection also wakes the app, which may be online by the trip's end.
      void dispatch(reportConnections());
    });
  }, [bluetooth, dispatch, enrolments, isMonitoring]);

  useEffect(() => {
    if (isMonitoring && hasPermission && isForeground) {
      void bluetooth.startBackgroundService({
        title: t('trips.recognition.title'),
        body: t('trips.recognition.notification'),
      });
    }
  }, [bluetooth, hasPermission, isForeground, isMonitoring, t]);
}
