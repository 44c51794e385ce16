import { Stack } from '../../navigation/Stack';

export const uploadsRoutes = <Stack.Group>{null}</Stack.Group>;
