import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../context/ThemeContext';
import { useIsSignedIn } from '../hooks/useAuth';
import { useSelectedCarId } from '../hooks/useCars';
import { renderAlertScreens } from './groups/alerts';
import { renderAuthScreens } from './groups/auth';
import { renderCarScreens } from './groups/cars';
import { renderSettingsScreens } from './groups/settings';
import { renderSharingScreens } from './groups/sharing';
import { renderTripScreens } from './groups/trips';
import { Stack } from './Stack';

/** The first screen listed is the initial one. All signed-in screens close at sign-out. */
export function RootStack(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSignedIn = useIsSignedIn();
  const options = { t, hasSelectedCar: useSelectedCarId() !== null };

  return (
    <Stack.Navigator
      screenOptions={{
        title: '',
        headerTitleAlign: 'center',
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: colors.primary,
        headerTitleStyle: {
          color: colors.text,
          fontSize: 17,
          fontWeight: '600',
        },
      }}
    >
      {isSignedIn ? (
        <>
          {renderCarScreens(options)}
          {renderSettingsScreens(options)}
          {renderSharingScreens(options)}
          {renderAlertScreens(options)}
          {renderTripScreens(options)}
        </>
      ) : (
        renderAuthScreens()
      )}
    </Stack.Navigator>
  );
}
