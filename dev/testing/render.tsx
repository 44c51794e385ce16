import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { CurrentUser } from '../../src/api/generated';
import { client } from '../../src/api/generated/client.gen';
import { queryClient } from '../../src/api/queryClient';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { useToastStore } from '../../src/components/toast';
import { usePermissionStore } from '../../src/hooks/usePermission';
import { initializeApp } from '../../src/initializeApp';
import { useLocationStore } from '../../src/location/locationStore';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import { usePendingLinkStore } from '../../src/navigation/useLinks';
import { migrateDatabase } from '../../src/offline/migrations';
import { stopOfflineRuntime } from '../../src/offline/runtime';
import { saveSession } from '../../src/session/sessionStore';
import { createFakeServices, type FakeServices } from '../fakes';
import type { DeviceSettingsUpdate } from '../fakes/deviceState';
import { type ApiStubs, FakeApi } from './FakeApi';
import { createMe, TEST_TOKEN } from './sessionFactories';

configure({ asyncUtilTimeout: 15_000 });
afterEach(stopOfflineRuntime);

const { queries, mutations } = queryClient.getDefaultOptions();
// A finite gcTime leaves timers that keep Jest from exiting.
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

export interface TestOptions {
  api?: ApiStubs;
  device?: DeviceSettingsUpdate;
  /** The signed-in user, or null to start signed out. */
  user?: CurrentUser | null;
  /** Fills storage or sets `device.initialUrl` before the app starts. */
  prepare?(services: FakeServices): unknown;
}

export interface TestContext {
  api: FakeApi;
  services: FakeServices;
}

function resetGlobalState(): void {
  stopOfflineRuntime();
  queryClient.clear();
  useLocationStore.setState(useLocationStore.getInitialState(), true);
  usePendingLinkStore.setState(usePendingLinkStore.getInitialState(), true);
  usePermissionStore.setState(usePermissionStore.getInitialState(), true);
  useToastStore.setState(useToastStore.getInitialState(), true);
}

/** Fake services, a stubbed API and a session, without rendering. */
export async function createTestContext(options: TestOptions = {}): Promise<TestContext> {
  const { user = createMe() } = options;
  resetGlobalState();
  const services = await createFakeServices(options.device);
  const api = new FakeApi();
  api.stub({ ...(user && { 'GET /me': user }), ...options.api });
  client.setConfig({ adapter: api.adapter });
  await saveSession(services.keyValueStorage, user && { token: TEST_TOKEN, user });
  migrateDatabase(services.database);
  await options.prepare?.(services);
  await initializeApp(services);
  return { api, services };
}

const TestStack = createNativeStackNavigator();

/** Renders one component as the only screen of a navigator. */
export async function renderWithProviders(
  element: ReactElement,
  options?: TestOptions,
): Promise<TestContext> {
  const context = await createTestContext(options);
  render(
    <AppProviders services={context.services}>
      <NavigationContainer>
        <TestStack.Navigator screenOptions={{ headerShown: false }}>
          <TestStack.Screen name="Test">{() => element}</TestStack.Screen>
        </TestStack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return context;
}

export async function renderApp(options?: TestOptions): Promise<TestContext> {
  const context = await createTestContext(options);
  render(<App services={context.services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return context;
}

/** Renders the whole app and opens a route. For a tab: `renderScreen('Tabs', { screen: 'Search' })`. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
  options?: TestOptions,
): Promise<TestContext> {
  const context = await renderApp(options);
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  return context;
}

/** The focused route's name and params. */
export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
