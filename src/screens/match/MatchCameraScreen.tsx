import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { isNotFoundError } from '../../api/ApiError';
import { LightStatusBar } from '../../components/LightStatusBar';
import { QueryState } from '../../components/QueryState';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { createStyles, radii, ThemeProvider } from '../../theme';
import { CameraLayout } from './CameraLayout';
import type { Capture } from './capture';
import { MatchCamera } from './MatchCamera';
import { useMatchTarget } from './useMatchTarget';

function ViewfinderSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={92} height={92} radius={radii.md} />
      <Skeleton width={180} height={44} radius={radii.pill} style={styles.centered} />
    </SkeletonGroup>
  );
}

function MatchCameraContent({ navigation, route }: RootScreenProps<'MatchCamera'>) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const query = useMatchTarget(route.params.framieId, route.params.adventureId);
  const [capture, setCapture] = useState<Capture | null>(null);
  const isRemoved = isNotFoundError(query.error);

  // A photo under review outlives its framie: once queued, it can be saved from Uploads.
  if (query.data && (capture || !isRemoved)) {
    return (
      <MatchCamera
        target={query.data}
        capture={capture}
        onCaptureChange={setCapture}
        onClose={() => navigation.goBack()}
      />
    );
  }
  return (
    <CameraLayout title={t('title')} onClose={() => navigation.goBack()} footer={null}>
      <ScrollView contentContainerStyle={styles.state}>
        <QueryState query={query} skeleton={<ViewfinderSkeleton />}>
          {() => null}
        </QueryState>
      </ScrollView>
    </CameraLayout>
  );
}

export function MatchCameraScreen(props: RootScreenProps<'MatchCamera'>) {
  return (
    <ThemeProvider scheme="dark">
      <LightStatusBar />
      <MatchCameraContent {...props} />
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: { flexGrow: 1 },
  skeleton: { flex: 1, justifyContent: 'space-between', padding: spacing.lg },
  centered: { alignSelf: 'center' },
}));
