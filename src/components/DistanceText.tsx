import { useFormatDistance } from '../hooks/useFormatDistance';
import { useDistanceTo } from '../hooks/useLocation';
import type { Position } from '../lib/geo';
import { Text, type TextProps } from './Text';

/** The live distance to `position`, or nothing without a fix. The screen runs `useLocationTracking`. */
export function DistanceText({ position, ...props }: TextProps & { position: Position }) {
  const distanceM = useDistanceTo(position);
  const formatDistance = useFormatDistance();
  if (distanceM === null) {
    return null;
  }
  return (
    <Text variant="label" color="primaryText" {...props}>
      {formatDistance(distanceM)}
    </Text>
  );
}
