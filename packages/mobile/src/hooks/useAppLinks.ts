import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { parseAppLink } from '../helpers/appLinks';
import type { AppLink } from '../helpers/appLinks';
import { useIsSignedIn } from './useAuth';
import { useShowToast } from './useToast';

/** Opens the screen for each mailed link that reaches the app. */
export function useAppLinks(): void {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const showToast = useShowToast();

  const openLink = useEffectEvent(({ type, code }: AppLink) => {
    const needsSession = type === 'confirm-email' || type === 'invite';
    if (needsSession !== isSignedIn) {
      showToast({
        text: t(
          isSignedIn ? 'auth.link.signOutFirst' : 'auth.link.signInFirst'
        ),
        outcome: 'error',
      });
    } else if (type === 'invite') {
      navigation.navigate('CarList', undefined, { pop: true });
    } else if (type === 'confirm-email') {
      navigation.navigate('ConfirmEmail', { code });
    } else {
      navigation.navigate(
        type === 'sign-in' ? 'MagicLink' : 'ResetPassword',
        { code },
        { merge: true }
      );
    }
  });

  useEffect(
    () =>
      links.subscribe(url => {
        const link = parseAppLink(url);
        if (link) {
          openLink(link);
        }
      }),
    [links]
  );
}
