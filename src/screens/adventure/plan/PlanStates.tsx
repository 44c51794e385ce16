import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { SkeletonGroup } from '../../../components/Skeleton';
import { useLocationError } from '../../../hooks/useLocation';
import type { Permission } from '../../../hooks/usePermission';
import { formatDuration } from '../../../lib/format';
import type { Position } from '../../../lib/geo';
import type { RootScreenProps } from '../../../navigation/types';
import { Footnote } from '../route/Footnote';
import { RouteSkeleton } from '../route/RouteSkeleton';
import { WALK_DURATIONS_MINUTES, type WalkOptions } from './useWalkPlan';

export function PlanSkeleton() {
  return (
    <SkeletonGroup>
      <RouteSkeleton />
    </SkeletonGroup>
  );
}

/** Waits for a fix, or says why none will come. */
export function NoOriginState({ permission }: { permission: Permission }) {
  const { t } = useTranslation(['adventure', 'common']);
  const navigation = useNavigation<RootScreenProps<'PlanWalk'>['navigation']>();
  const errorCode = useLocationError();
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: permission.openSettings,
  };

  function getContent() {
    if (permission.status === 'requestable') {
      const action = { label: t('plan.location.allow'), onPress: permission.requestPermission };
      return { message: t('plan.location.denied'), action };
    }
    if (permission.status === 'blocked' || errorCode === 'permission_denied') {
      return { message: t('plan.location.denied'), action: settingsAction };
    }
    if (errorCode === 'services_disabled') {
      return { message: t('plan.location.disabled'), action: settingsAction };
    }
    if (errorCode === 'unavailable') {
      const onPress = () => navigation.popTo('Tabs', { screen: 'Explore' });
      const action = { label: t('plan.location.openMap'), onPress };
      return { message: t('plan.location.unavailable'), action };
    }
    return null;
  }

  const content = getContent();
  if (content) {
    return <EmptyState icon={MapPinOff} title={t('plan.location.title')} {...content} />;
  }
  return (
    <>
      <Footnote>{t('plan.location.waiting')}</Footnote>
      <PlanSkeleton />
    </>
  );
}

interface TooFewFramiesStateProps {
  origin: Position;
  options: WalkOptions;
  onChange(options: WalkOptions): void;
}

/** Offers the next thing to try: every category, then more time, then a new framie. */
export function TooFewFramiesState({ origin, options, onChange }: TooFewFramiesStateProps) {
  const { t } = useTranslation('adventure');
  const navigation = useNavigation();
  const longerMinutes = WALK_DURATIONS_MINUTES.find((minutes) => minutes > options.durationMinutes);

  function getContent() {
    if (options.categories.length > 0) {
      const onPress = () => onChange({ ...options, categories: [] });
      const action = { label: t('plan.tooFew.clearCategories'), onPress };
      return { message: t('plan.tooFew.categories'), action };
    }
    if (longerMinutes) {
      const label = t('plan.tooFew.extend', { duration: formatDuration(longerMinutes) });
      const onPress = () => onChange({ ...options, durationMinutes: longerMinutes });
      return { message: t('plan.tooFew.duration'), action: { label, onPress } };
    }
    const onPress = () => navigation.navigate('FramieEditor', { position: origin });
    return { message: t('plan.tooFew.area'), action: { label: t('plan.tooFew.create'), onPress } };
  }

  return <EmptyState icon={Footprints} title={t('plan.tooFew.title')} {...getContent()} />;
}
