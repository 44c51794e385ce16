import { Stack } from '../../navigation/Stack';

export const logbookRoutes = <Stack.Group>{null}</Stack.Group>;
