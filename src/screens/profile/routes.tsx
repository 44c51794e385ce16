import { slideUpOptions, Stack } from '../../navigation/Stack';
import { EditProfileScreen } from './EditProfileScreen';
import { FollowListScreen } from './FollowListScreen';
import { PointHistoryScreen } from './PointHistoryScreen';
import { UserAdventuresScreen } from './UserAdventuresScreen';
import { UserCollectionsScreen } from './UserCollectionsScreen';
import { UserProfileScreen } from './UserProfileScreen';

export const profileRoutes = (
  <>
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
    <Stack.Screen name="UserAdventures" component={UserAdventuresScreen} />
    <Stack.Screen name="UserCollections" component={UserCollectionsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} options={slideUpOptions} />
    <Stack.Screen name="FollowList" component={FollowListScreen} />
    <Stack.Screen name="PointHistory" component={PointHistoryScreen} />
  </>
);
