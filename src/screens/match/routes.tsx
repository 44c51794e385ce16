import { slideUpOptions, Stack } from '../../navigation/Stack';
import { MatchCameraScreen } from './MatchCameraScreen';

export const matchRoutes = (
  <Stack.Screen name="MatchCamera" component={MatchCameraScreen} options={slideUpOptions} />
);
