import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api/ApiError';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState, OfflineState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useLocationTracking } from '../../../hooks/useLocation';
import type { RootScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { CoverLayout } from './CoverLayout';
import { FramieContent } from './FramieContent';
import { useDisplayedFramie } from './useDisplayedFramie';

function FramieSkeleton() {
  return (
    <CoverLayout>
      <SkeletonGroup>
        <Skeleton width={72} height={12} />
        <Skeleton width="70%" height={32} />
        <Skeleton width="50%" />
        <Skeleton height={66} radius={radii.card} />
        <Skeleton />
        <Skeleton width="80%" />
        <Skeleton height={120} radius={radii.card} />
      </SkeletonGroup>
    </CoverLayout>
  );
}

export function FramieDetailScreen({ navigation, route }: RootScreenProps<'FramieDetail'>) {
  const { t } = useTranslation('framie');
  const { framie, query, isDiscarded } = useDisplayedFramie(route.params.framieId);
  useLocationTracking();

  if (framie) {
    return (
      <Screen isFullBleed>
        <FramieContent framie={framie} query={query} />
      </Screen>
    );
  }
  if (query.isFetching) {
    return (
      <Screen isFullBleed>
        <FramieSkeleton />
      </Screen>
    );
  }

  function renderState() {
    // A link with a malformed id is an invalid request.
    if (isDiscarded || hasErrorCode(query.error, 'framie_not_found', 'invalid_request')) {
      return (
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
          action={{
            label: t('detail.backToMap'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      );
    }
    return query.isPaused ? (
      <OfflineState />
    ) : (
      <ErrorState error={query.error} onRetry={query.refetch} />
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      {renderState()}
    </Screen>
  );
}
