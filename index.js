import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
