import { Stack } from '../../navigation/Stack';

export const profileRoutes = <Stack.Group>{null}</Stack.Group>;
