import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { adventureRoutes } from '../screens/adventure/routes';
import { authRoutes } from '../screens/auth/routes';
import { collectionRoutes } from '../screens/collection/routes';
import { framieRoutes } from '../screens/framie/routes';
import { logbookRoutes } from '../screens/logbook/routes';
import { matchRoutes } from '../screens/match/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { profileRoutes } from '../screens/profile/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { uploadsRoutes } from '../screens/uploads/routes';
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

export function RootNavigator() {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useOpenPendingLink(isReady);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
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
      </Stack.Navigator>
      {isReady && <SignedInEffects />}
    </NavigationContainer>
  );
}
