import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import type { DisplayedFramie, FramieQuery } from './useDisplayedFramie';

interface FramieDescriptionProps {
  framie: DisplayedFramie;
  query: FramieQuery;
}

/** A framie known only from the map has no description yet, so this shows the request's state. */
export function FramieDescription({ framie, query }: FramieDescriptionProps) {
  const { t } = useTranslation('framie');
  if (framie.description === '') {
    return null;
  }
  if (framie.description !== undefined) {
    return <Text color="textSecondary">{framie.description}</Text>;
  }
  if (query.isPaused) {
    return <Banner tone="neutral" icon={CloudOff} message={t('detail.offline')} />;
  }
  if (query.error && !query.isFetching) {
    return <RequestErrorBanner error={query.error} onRetry={query.refetch} />;
  }
  return (
    <SkeletonGroup>
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}
