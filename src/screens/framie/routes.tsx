import { Stack } from '../../navigation/Stack';

export const framieRoutes = <Stack.Group>{null}</Stack.Group>;
