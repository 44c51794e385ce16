import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFramie, useFramieQuota } from '../../../api/framies';
import type { FramieDetail } from '../../../api/generated';
import { useMe } from '../../../api/me';
import { ErrorState } from '../../../components/ErrorState';
import { PointsBadge } from '../../../components/PointsBadge';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import type { Position } from '../../../lib/geo';
import type { RootScreenProps } from '../../../navigation/types';
import { type DraftKey, readDraft } from '../../../offline/drafts/draftStorage';
import { useServices } from '../../../services/ServicesContext';
import { radii, sizes, spacing } from '../../../theme';
import { COVER_HEIGHT } from './CoverField';
import { FramieEditor } from './FramieEditor';

function EditorSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={COVER_HEIGHT} radius={radii.card} />
      <Skeleton height={sizes.control} radius={radii.md} />
      <Skeleton width="80%" height={80} radius={radii.md} />
      <Skeleton height={150} radius={radii.card} />
    </SkeletonGroup>
  );
}

/** Opens the editor once the stored draft, if any, has been read. */
function DraftLoader(props: { framie: FramieDetail | null; mapCenter?: Position }) {
  const services = useServices();
  const userId = useMe().id;
  const framieId = props.framie?.id;
  const draftKey = useMemo(() => ({ userId, framieId }), [framieId, userId]);
  // A query would cache the draft, and reopen the editor with outdated text.
  const {
    data: storedDraft,
    error,
    mutate: loadDraft,
  } = useMutation({ mutationFn: (key: DraftKey) => readDraft(services, key) });

  useEffect(() => loadDraft(draftKey), [draftKey, loadDraft]);

  if (error) {
    return <ErrorState error={error} onRetry={() => loadDraft(draftKey)} />;
  }
  if (storedDraft === undefined) {
    return <EditorSkeleton />;
  }
  return <FramieEditor {...props} draftKey={draftKey} storedDraft={storedDraft} />;
}

function NewFramie({ mapCenter }: { mapCenter?: Position }) {
  const { t } = useTranslation('framie');
  const points = useFramieQuota().data?.nextPoints;
  return (
    <Screen>
      <ScreenHeader
        backButton="close"
        title={t('editor.newTitle')}
        caption={points === 0 ? t('editor.quotaReached') : undefined}
        trailing={points ? <PointsBadge points={points} isSigned size="small" /> : null}
      />
      <DraftLoader framie={null} mapCenter={mapCenter} />
    </Screen>
  );
}

function EditFramie({ framieId }: { framieId: string }) {
  const { t } = useTranslation('framie');
  return (
    <Screen>
      <ScreenHeader backButton="close" title={t('editor.editTitle')} />
      <QueryState query={useFramie(framieId)} skeleton={<EditorSkeleton />}>
        {(framie) => <DraftLoader framie={framie} />}
      </QueryState>
    </Screen>
  );
}

export function FramieEditorScreen({ route }: RootScreenProps<'FramieEditor'>) {
  const { framieId, position } = route.params ?? {};
  return framieId ? <EditFramie framieId={framieId} /> : <NewFramie mapCenter={position} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
