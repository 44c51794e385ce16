import { Stack } from '../../navigation/Stack';

export const authRoutes = <Stack.Group>{null}</Stack.Group>;
