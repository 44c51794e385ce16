import { Stack } from '../../navigation/Stack';

export const settingsRoutes = <Stack.Group>{null}</Stack.Group>;
