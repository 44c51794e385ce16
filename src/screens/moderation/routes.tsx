import { Stack } from '../../navigation/Stack';
import { ModerationScreen } from './ModerationScreen';

export const moderationRoutes = <Stack.Screen name="Moderation" component={ModerationScreen} />;
