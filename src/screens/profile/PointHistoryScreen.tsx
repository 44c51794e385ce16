import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PointEventItem, PointEventKind } from '../../api/generated';
import { useMe } from '../../api/me';
import { usePointEvents } from '../../api/points';
import { EmptyState } from '../../components/EmptyState';
import type { IconComponent } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { PointsBadge } from '../../components/PointsBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { StatRow } from '../../components/StatRow';
import { Tag } from '../../components/Tag';
import { formatRecentDate } from '../../lib/dates';
import { formatNumber, formatSignedNumber, joinCaption } from '../../lib/format';
import type { RootScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';

const KIND_ICONS: Record<PointEventKind, IconComponent> = {
  framie_created: MapPin,
  match: Camera,
  adventure_completed: BookOpen,
  collection_shared: Images,
};

function PointEventRow({ event }: { event: PointEventItem }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { kind, points, subjectTitle, createdAt } = event;
  const isReversal = points < 0;
  const reason = t(`history.${isReversal ? 'reversals' : 'awards'}.${kind}`);
  return (
    <View accessible>
      <ListRow
        icon={isReversal ? Undo2 : KIND_ICONS[kind]}
        title={subjectTitle}
        caption={joinCaption(reason, formatRecentDate(createdAt))}
        trailing={
          isReversal ? (
            <Tag label={formatSignedNumber(points)} tone="danger" style={styles.reversal} />
          ) : (
            <PointsBadge points={points} isSigned size="small" />
          )
        }
        style={styles.row}
      />
    </View>
  );
}

export function PointHistoryScreen({ navigation }: RootScreenProps<'PointHistory'>) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { pointsWeek, pointsTotal } = useMe();
  return (
    <Screen>
      <ScreenHeader title={t('history.title')} />
      <PagedList
        query={usePointEvents()}
        renderItem={(event) => <PointEventRow event={event} />}
        ListHeaderComponent={
          <StatRow
            stats={[
              { value: formatNumber(pointsWeek), label: t('history.week') },
              { value: formatNumber(pointsTotal), label: t('history.total') },
            ]}
            style={styles.totals}
          />
        }
        skeleton={<SkeletonRows leading="avatar" />}
        emptyState={
          <EmptyState
            icon={Star}
            sideIcons={[Camera, MapPin]}
            tone="reward"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{
              label: t('history.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  totals: { marginBottom: spacing.md },
  row: { paddingVertical: 2 },
  reversal: { alignSelf: 'center' },
}));
