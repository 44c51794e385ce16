import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** For navigation from outside a screen. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
