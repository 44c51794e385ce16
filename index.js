import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { runBackgroundSync } from './src/offline/backgroundSync';
import { createNativeServices, registerHeadlessTask } from './src/services/native';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
registerHeadlessTask(() => runBackgroundSync(services));
