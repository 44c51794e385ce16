import { Screen } from '../../components/Screen';
import { OwnProfile } from './OwnProfile';

export function ProfileScreen() {
  return (
    <Screen>
      <OwnProfile />
    </Screen>
  );
}
