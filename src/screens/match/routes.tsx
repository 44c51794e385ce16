import { Stack } from '../../navigation/Stack';

export const matchRoutes = <Stack.Group>{null}</Stack.Group>;
