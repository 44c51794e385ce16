import { Stack } from '../../navigation/Stack';

export const adventureRoutes = <Stack.Group>{null}</Stack.Group>;
