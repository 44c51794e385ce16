import { Stack } from '../../navigation/Stack';
import { UploadsScreen } from './UploadsScreen';

export const uploadsRoutes = <Stack.Screen name="Uploads" component={UploadsScreen} />;
