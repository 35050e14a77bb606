import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { useAlertBadge } from '../hooks/useAlerts';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';

export type CarTabParamList = {
  Dashboard: undefined;
  Map: { alertId?: string } | undefined;
  Trips: undefined;
  Bookings: { bookingId?: string; opensForm?: boolean } | undefined;
  Alerts: undefined;
};

const Tab = createBottomTabNavigator<CarTabParamList>();

function createTabOptions(
  title: string,
  icon: LucideIcon
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color }) => <Icon icon={icon} size={24} color={color} />,
  };
}

/** The tabs of the selected car. */
export function CarTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const alertBadge = useAlertBadge();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        // Five enlarged labels do not fit. iOS enlarges a tab on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(t('dashboard.tab'), CarFront)}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('map.title'), MapIcon)}
      />
      <Tab.Screen
        name="Trips"
        component={TripsScreen}
        options={createTabOptions(t('trips.title'), Route)}
      />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={createTabOptions(t('bookings.tab'), CalendarDays)}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{
          ...createTabOptions(t('alerts.title'), Bell),
          tabBarBadge: alertBadge,
        }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, fontSize: 11, fontWeight: '600' },
});
