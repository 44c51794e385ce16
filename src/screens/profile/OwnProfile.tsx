import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../../api/me';
import { refetchProfile, useUserProfile } from '../../api/users';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStyles } from '../../theme';
import { LogbookCard } from '../logbook/LogbookCard';
import { SyncBanner } from '../uploads/SyncBanner';
import { FirstStepsCard } from './FirstStepsCard';
import { MedalGrid, MedalGridSkeleton } from './MedalGrid';
import { AdventureSection, CollectionSection } from './profileSections';
import { ProfileIdentity, ProfileStats } from './ProfileSummary';
import { useProfileLink } from './useProfileLink';

/** The name and counts come from the session, so they show before any request answers. */
export function OwnProfile() {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const query = useUserProfile(me.id);
  const refreshControl = useRefreshControl(refetchProfile);
  const { shareLink } = useProfileLink(me);
  const openPointHistory = () => navigation.navigate('PointHistory');

  return (
    <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <ProfileIdentity
        user={me}
        trailing={
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <SyncBanner />
      <ProfileStats user={me} onPressPoints={openPointHistory} />
      <View style={styles.actions}>
        <Button
          label={t('edit')}
          icon={Pencil}
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.action}
        />
        <Button
          label={t('share')}
          icon={Share2}
          variant="outline"
          size="small"
          onPress={shareLink}
          style={styles.action}
        />
      </View>
      {me.pointsTotal === 0 && <FirstStepsCard />}
      <LogbookCard />
      <QueryState query={query} skeleton={<MedalGridSkeleton />}>
        {(profile) => <MedalGrid medals={profile.medals} />}
      </QueryState>
      <Card isFlush style={styles.links}>
        <ListRow
          icon={Star}
          title={t('history.title')}
          caption={t('pointsWeek', { count: me.pointsWeek })}
          hasChevron
          onPress={openPointHistory}
        />
        <Divider />
        <ListRow
          icon={MapPin}
          title={t('myFramies')}
          caption={t('myFramiesCaption')}
          hasChevron
          onPress={() => navigation.navigate('MyFramies')}
        />
      </Card>
      {query.data && (
        <>
          <CollectionSection profile={query.data} isOwner />
          <AdventureSection profile={query.data} isOwner />
        </>
      )}
    </ScreenScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  links: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
