import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { blockSecondTap } from '../components/doubleTap';
import { adventureRoutes } from '../screens/adventure/routes';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { authRoutes } from '../screens/auth/routes';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useDeclineMagicLink } from '../screens/auth/useMagicLink';
import { collectionRoutes } from '../screens/collection/routes';
import { framieRoutes } from '../screens/framie/routes';
import { logbookRoutes } from '../screens/logbook/routes';
import { matchRoutes } from '../screens/match/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { profileRoutes } from '../screens/profile/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { uploadsRoutes } from '../screens/uploads/routes';
import { useResumeAccountDeletions } from '../session/accountDeletion';
import type { SessionStatus } from '../session/sessionStore';
import { SignedInEffects } from '../session/SignedInEffects';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useOpenPendingLink } from './useLinks';

function useNavigationTheme(): ReactNavigation.Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
}

/** Mount it anew for each `status`, so that no screen outlives the session that it was opened in. */
export function RootNavigator({ status }: { status: SessionStatus }) {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const canNavigate = isReady && status === 'signedIn';
  useOpenPendingLink(canNavigate);
  useDeclineMagicLink();
  useResumeAccountDeletions();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: blockSecondTap }}
      >
        {status === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {status === 'needsProfile' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {status === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {adventureRoutes}
            {collectionRoutes}
            {framieRoutes}
            {logbookRoutes}
            {matchRoutes}
            {moderationRoutes}
            {profileRoutes}
            {settingsRoutes}
            {uploadsRoutes}
            {authRoutes}
          </>
        )}
      </Stack.Navigator>
      {canNavigate && <SignedInEffects />}
    </NavigationContainer>
  );
}
