import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { initializeApp } from './initializeApp';
import { RootNavigator } from './navigation/RootNavigator';
import { useReceiveLinks } from './navigation/useLinks';
import type { Services } from './services';
import { useServices } from './services/ServicesContext';
import { useSessionStatus } from './session/sessionStore';

function AppContent() {
  const services = useServices();
  const status = useSessionStatus();
  const [startup, setStartup] = useState<{ error?: unknown } | null>(null);

  useEffect(() => {
    initializeApp(services).then(
      () => setStartup({}),
      (error: unknown) => setStartup({ error }),
    );
  }, [services]);

  if (startup?.error) {
    // The error boundary's Retry mounts this component again.
    throw startup.error;
  }
  return startup && <RootNavigator key={status} status={status} />;
}

export function App({ services }: { services: Services }) {
  // Outside the error boundary, so that Retry does not open the launch link again.
  useReceiveLinks(services);
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
