import { Stack } from '../../navigation/Stack';

export const moderationRoutes = <Stack.Group>{null}</Stack.Group>;
