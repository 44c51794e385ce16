import { Skeleton } from '../../../components/Skeleton';
import { radii } from '../../../theme';
import { useRouteMapHeight } from './RouteMapCard';

/** A map above its stops. Goes in a `SkeletonGroup`. */
export function RouteSkeleton() {
  const mapHeight = useRouteMapHeight();
  return (
    <>
      <Skeleton height={mapHeight} radius={radii.card} />
      <Skeleton width="45%" height={20} />
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={66} radius={radii.card} />
    </>
  );
}
