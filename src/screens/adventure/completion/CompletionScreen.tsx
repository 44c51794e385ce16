import Images from 'lucide-react-native/icons/images';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAdventure } from '../../../api/adventures';
import type { MatchPhoto } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Headline } from '../../../components/Headline';
import { Medal } from '../../../components/Medal';
import { MediaImage } from '../../../components/MediaImage';
import { PhotoFan } from '../../../components/PhotoFan';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { joinCaption } from '../../../lib/format';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme';
import { countCaptureDays, createPointLines, listPhotosNewestFirst } from './completionSummary';
import { Confetti } from './Confetti';
import { NewMedalCard, PointsCard } from './RewardCards';

const FAN_PHOTO_COUNT = 3;
const MAX_FAN_HEIGHT = 184;

/** Everything but the photos comes from `rewards`, so the screen needs no request. */
export function CompletionScreen({ navigation, route }: RootScreenProps<'Completion'>) {
  const { adventureId, rewards } = route.params;
  const { t } = useTranslation(['adventure', 'common']);
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const { haptics } = useServices();
  const { data: adventure } = useAdventure(adventureId);
  const photos = listPhotosNewestFirst(adventure?.view === 'owner' ? adventure.stops : []);
  const { title = '', stopCount = 0 } =
    rewards.completedAdventures.find(({ id }) => id === adventureId) ?? {};

  useEffect(() => haptics.playFeedback('success'), [haptics]);

  return (
    <Screen>
      <ScreenScrollView hasFooter contentContainerStyle={styles.content}>
        <CompletionHero photos={photos} />
        <View style={styles.heading}>
          <Text variant="caption" color="primaryText" align="center">
            {joinCaption(title.toLowerCase(), `${stopCount}/${stopCount}`)}
          </Text>
          <Headline variant="display" align="center">
            {t('completion.title')}
          </Headline>
          {photos.length > 0 && (
            <Text color="textSecondary" align="center">
              {t('completion.summary', {
                places: t('completion.placeCount', { count: stopCount }),
                count: countCaptureDays(photos),
              })}
            </Text>
          )}
        </View>
        <PointsCard lines={createPointLines(rewards, adventureId)} />
        {rewards.newMedals.map((code) => (
          <NewMedalCard key={code} code={code} />
        ))}
      </ScreenScrollView>
      <ScreenFooter isRow={isCompact} style={styles.footer}>
        <Button
          label={t('makeCollection')}
          icon={isCompact ? undefined : Images}
          onPress={() => navigation.replace('CollectionEditor', { adventureId })}
          style={styles.action}
        />
        <Button
          label={t('common:actions.notNow')}
          variant="text"
          size="small"
          onPress={navigation.goBack}
          style={styles.action}
        />
      </ScreenFooter>
    </Screen>
  );
}

function CompletionHero({ photos }: { photos: MatchPhoto[] }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const fanHeight = Math.min(MAX_FAN_HEIGHT, width * 0.47, height * 0.22);
  const medalSize = fanHeight * 0.55;
  const heroHeight = fanHeight * 1.55;
  const images = photos
    .slice(0, FAN_PHOTO_COUNT)
    .map(({ id, photoPath }) => <MediaImage key={id} path={photoPath} style={styles.photo} />);
  return (
    <View style={[styles.hero, { height: heroHeight }]}>
      <Confetti height={heroHeight} />
      <PhotoFan
        photos={images.length > 0 ? images : [<Skeleton key="empty" height="100%" />]}
        height={fanHeight}
      />
      <Medal code="album_complete" size={medalSize} style={{ marginTop: -medalSize * 0.46 }} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { justifyContent: 'center' },
  hero: { alignItems: 'center', justifyContent: 'flex-end' },
  photo: { flex: 1 },
  heading: { gap: 6, paddingVertical: 6 },
  action: { flexGrow: 1 },
  footer: { gap: spacing.xs },
}));
