import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchCollection, MatchDetail } from '../../api/generated';
import { useMatch } from '../../api/matches';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PinMap } from '../../components/map/PinMap';
import { hasQueryData, QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { formatCaptureDate } from '../../lib/dates';
import { joinCaption } from '../../lib/format';
import type { RootScreenProps } from '../../navigation/types';
import { usePendingMatch } from '../../offline/uploads/uploadStore';
import { createStyles, radii } from '../../theme';
import { DeleteMatchSheet } from './DeleteMatchSheet';
import { MatchPhoto } from './MatchPhoto';

/** The bundled world map has detail at this zoom everywhere. */
const REGION_ZOOM = 7;

export function MatchDetailScreen({ route }: RootScreenProps<'MatchDetail'>) {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const query = useMatch(route.params.matchId);
  const deleteSheet = useDisclosure();
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={260} radius={radii.card} />
      <Skeleton width="40%" height={12} />
      <Skeleton width="75%" height={30} />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton height={190} radius={radii.card} />
    </SkeletonGroup>
  );
  return (
    <Screen>
      <ScreenHeader
        trailing={
          hasQueryData(query) && (
            <IconButton icon={Trash2} label={t('delete.action')} onPress={deleteSheet.open} />
          )
        }
      />
      <QueryState query={query} skeleton={skeleton}>
        {(match) => (
          <>
            <MatchView match={match} />
            <DeleteMatchSheet
              match={match}
              isOpen={deleteSheet.isOpen}
              onClose={deleteSheet.close}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function MatchView({ match }: { match: MatchDetail }) {
  const { t } = useTranslation(['logbook', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const formatDistance = useFormatDistance();
  const { framieId, framieTitle: title, isFramieVisible, photoPath, takenAt, lat, lng } = match;
  const retakeStatus = usePendingMatch(framieId)?.status;
  return (
    <>
      <ScreenScrollView hasFooter={isFramieVisible}>
        <MatchPhoto match={match} hasPendingRetake={retakeStatus === 'pending'} />
        <View style={styles.heading}>
          <Text variant="caption" color="primaryText">
            {t('match.caption', { date: formatCaptureDate(takenAt, 'full') })}
          </Text>
          <Headline variant="display">{title}</Headline>
          {Boolean(match.placeLabel) && <Text color="textSecondary">{match.placeLabel}</Text>}
        </View>
        {retakeStatus === 'failed' && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={t('match.retakeFailed')}
            action={{
              label: t('common:actions.view'),
              onPress: () => navigation.navigate('Uploads'),
            }}
          />
        )}
        {!isFramieVisible && (
          <Banner tone="neutral" icon={MapPinOff} message={t('match.framieUnavailable')} />
        )}
        <StatRow
          stats={[
            { value: formatCaptureDate(takenAt, 'time'), label: t('match.time') },
            { value: formatDistance(match.distanceM), label: t('match.distance') },
          ]}
        />
        <Card isFlush>
          <PinMap pin={{ lat, lng, title, photoPath }} zoom={REGION_ZOOM} style={styles.map} />
          {isFramieVisible && (
            <ListRow
              title={t('match.openFramie')}
              hasChevron
              onPress={() => navigation.navigate('FramieDetail', { framieId })}
              style={styles.framieRow}
            />
          )}
        </Card>
        {match.collections.length > 0 && <MatchCollections collections={match.collections} />}
      </ScreenScrollView>
      {isFramieVisible && (
        <ScreenFooter>
          <Button
            label={t('match.retake')}
            icon={Camera}
            onPress={() => navigation.navigate('MatchCamera', { framieId })}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function MatchCollections({ collections }: { collections: MatchCollection[] }) {
  const { t } = useTranslation(['logbook', 'collection']);
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('match.collections')} detail={collections.length} />
      <Card style={styles.collections}>
        {collections.map(({ id, title, isPublic, itemCount }) => (
          <ListRow
            key={id}
            icon={isPublic ? Globe : Lock}
            title={title}
            caption={joinCaption(
              t(isPublic ? 'match.public' : 'match.private'),
              t('collection:photoCount', { count: itemCount }),
            )}
            hasChevron
            onPress={() => navigation.navigate('CollectionDetail', { collectionId: id })}
          />
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  heading: { gap: 2 },
  map: { height: 150 },
  framieRow: { paddingHorizontal: spacing.lg },
  collections: { paddingVertical: spacing.xs },
}));
