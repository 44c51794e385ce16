import { Stack } from '../../navigation/Stack';
import { SetPasswordScreen } from './SetPasswordScreen';

export const authRoutes = <Stack.Screen name="SetPassword" component={SetPasswordScreen} />;
