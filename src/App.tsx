import { View } from 'react-native';

import type { Services } from './services';
import { ServicesContext } from './services/ServicesContext';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <View />
    </ServicesContext>
  );
}
