import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { OwnAdventure, OwnStop } from '../../../api/generated';
import { Button, type ButtonProps } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useLocationStore } from '../../../location/locationStore';
import { usePendingMatches } from '../../../offline/uploads/uploadStore';
import { createStyles } from '../../../theme';
import { AdventureHeading } from '../detail/AdventureHeading';
import { MatchProgressBar, MatchRatio } from '../MatchProgress';
import { RouteMapCard } from '../route/RouteMapCard';
import { AlbumSlot } from './AlbumSlot';
import { DownloadTag } from './DownloadTag';
import { countMatchedSlots, createSlots, findNearestOpenStop, type Slot } from './slots';

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

/** An active or completed adventure. */
export function AlbumView({ adventure }: { adventure: OwnAdventure }) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const cellStyle = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? styles.wideCell : styles.cell;
  const { id: adventureId, collectionId } = adventure;
  const slots = createSlots(adventure.stops, usePendingMatches());
  const counts = { matchedCount: countMatchedSlots(slots), stopCount: adventure.stopCount };
  // The selector re-renders the album only when another stop becomes the nearest.
  const nearestStop = useLocationStore(({ fix }) => findNearestOpenStop(slots, fix));

  function openCamera({ framieId }: OwnStop) {
    navigation.navigate('MatchCamera', { framieId, adventureId });
  }

  function openSlot({ stop, state }: Slot) {
    if (state === 'empty') {
      openCamera(stop);
    } else if (state === 'pending' || state === 'failed') {
      navigation.navigate('Uploads');
    } else if (stop.match) {
      navigation.navigate('MatchDetail', { matchId: stop.match.id });
    }
  }

  function getMainAction(): ButtonProps {
    if (nearestStop) {
      const label = t('album.match', { title: nearestStop.title });
      return { label, icon: Camera, onPress: () => openCamera(nearestStop) };
    }
    if (adventure.status === 'completed' && collectionId) {
      const onPress = () => navigation.navigate('CollectionDetail', { collectionId });
      return { label: t('viewCollection'), icon: Images, onPress };
    }
    if (adventure.status === 'completed') {
      const onPress = () => navigation.navigate('CollectionEditor', { adventureId });
      return { label: t('makeCollection'), icon: Images, onPress };
    }
    const onPress = () => navigation.navigate('Uploads');
    return { label: t('album.viewUploads'), icon: CloudUpload, variant: 'outline', onPress };
  }

  return (
    <>
      <ScreenScrollView hasFooter>
        <AdventureHeading adventure={adventure} tag={<DownloadTag adventureId={adventureId} />} />
        <View style={styles.progress}>
          <MatchProgressBar {...counts} style={styles.progressBar} />
          <MatchRatio {...counts} />
        </View>
        <RouteMapCard
          adventureId={adventureId}
          stops={adventure.stops}
          highlightedStopId={nearestStop?.framieId}
        />
        <View style={styles.grid}>
          {slots.map((slot, index) => (
            <View key={slot.stop.framieId} style={cellStyle}>
              <AlbumSlot
                slot={slot}
                index={index}
                isHighlighted={slot.stop === nearestStop}
                onPress={() => openSlot(slot)}
              />
            </View>
          ))}
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button {...getMainAction()} />
      </ScreenFooter>
    </>
  );
}

const CELL_PADDING = 6;

const useStyles = createStyles(({ spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -CELL_PADDING,
  },
  cell: { width: '33.33%', paddingHorizontal: CELL_PADDING },
  wideCell: { width: '50%', paddingHorizontal: CELL_PADDING },
}));
