import { Skeleton } from '../../../components/Skeleton';
import { radii } from '../../../theme';
import { ROUTE_MAP_HEIGHT } from './RouteMapCard';

/** A map above its stops. Goes in a `SkeletonGroup`. */
export function RouteSkeleton() {
  return (
    <>
      <Skeleton height={ROUTE_MAP_HEIGHT} radius={radii.card} />
      <Skeleton width="45%" height={20} />
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={66} radius={radii.card} />
    </>
  );
}
