import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { createStyles, radii } from '../../theme';
import { PhotoStrip } from './PhotoStrip';

/** Goes in a `SkeletonGroup`. */
export function AdventureCardSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <PhotoStrip
        items={[1, 2, 3, 4]}
        renderPhoto={(_, style) => <Skeleton height="100%" radius={radii.md} style={style} />}
      />
      <Skeleton width="55%" />
      <Skeleton width="70%" height={12} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.md } }));
