import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLogbookPins } from '../../api/matches';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { PHOTO_PIN_PADDING } from '../../components/map';
import { ClusteredPhotoMap } from '../../components/map/ClusteredPhotoMap';
import { MediaImage } from '../../components/MediaImage';
import { QueryState } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useItemDisclosure } from '../../hooks/useItemDisclosure';
import { createFittedCamera } from '../../lib/mapCamera';
import { createStyles, radii } from '../../theme';
import { LogbookEmptyState } from './LogbookEmptyState';
import { type LogbookMapItem, useLogbookMapItems } from './useLogbookMapItems';

export function LogbookMap() {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const query = useLogbookPins();
  const items = useLogbookMapItems(query.data?.items);
  const camera = useMemo(() => createFittedCamera(items, PHOTO_PIN_PADDING), [items]);
  const clusterSheet = useItemDisclosure<LogbookMapItem[]>();

  function openItem({ id, isQueued }: LogbookMapItem) {
    clusterSheet.close();
    if (isQueued) {
      navigation.navigate('Uploads');
    } else {
      navigation.navigate('MatchDetail', { matchId: id });
    }
  }

  function renderMap(isTruncated: boolean, pinCount: number) {
    if (items.length === 0) {
      return <LogbookEmptyState />;
    }
    return (
      <ClusteredPhotoMap
        isInteractive
        items={items}
        camera={camera}
        onItemPress={openItem}
        onClusterPress={clusterSheet.open}
        style={styles.map}
      >
        {isTruncated && (
          <Banner message={t('map.truncated', { count: pinCount })} style={styles.notice} />
        )}
      </ClusteredPhotoMap>
    );
  }

  const skeleton = (
    <SkeletonGroup style={styles.map}>
      <Skeleton height="100%" radius={radii.card} />
    </SkeletonGroup>
  );

  return (
    <View style={[styles.container, { paddingBottom: bottomClearance }]}>
      <QueryState query={query} skeleton={skeleton}>
        {(pins) => renderMap(pins.isTruncated, pins.items.length)}
      </QueryState>
      <Sheet isOpen={clusterSheet.isOpen} onClose={clusterSheet.close} title={t('map.sameSpot')}>
        <View>
          {clusterSheet.item?.map((item) => (
            <ListRow
              key={item.id}
              title={item.title}
              leading={
                <MediaImage
                  path={item.photoPath}
                  localUri={item.localUri}
                  size="pin"
                  style={styles.thumbnail}
                />
              }
              hasChevron
              onPress={() => openItem(item)}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flex: 1, paddingTop: spacing.xs },
  map: { flex: 1, marginHorizontal: spacing.gutter, borderRadius: radii.card },
  notice: { margin: spacing.sm },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.sm },
}));
