import { Stack } from '../../navigation/Stack';

export const collectionRoutes = <Stack.Group>{null}</Stack.Group>;
