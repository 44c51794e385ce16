import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdventure, useCreateAdventure, useUpdateAdventure } from '../../../api/adventures';
import { Card } from '../../../components/Card';
import { FieldLabel } from '../../../components/FieldLabel';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles, radii, sizes } from '../../../theme';
import { TitleForm } from './TitleForm';

type EditorNavigation = RootScreenProps<'AdventureEditor'>['navigation'];

export function AdventureEditorScreen({ route }: RootScreenProps<'AdventureEditor'>) {
  const { t } = useTranslation('adventure');
  const { adventureId, framieIds = [] } = route.params ?? {};
  return (
    <Screen>
      <ScreenHeader
        title={t(adventureId ? 'editor.renameTitle' : 'newAdventure')}
        backButton="close"
      />
      {adventureId ? (
        <RenameForm adventureId={adventureId} />
      ) : (
        <CreateForm framieIds={framieIds} />
      )}
    </Screen>
  );
}

function CreateForm({ framieIds }: { framieIds: string[] }) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const navigation = useNavigation<EditorNavigation>();
  const creation = useCreateAdventure();
  const hasStops = framieIds.length > 0;
  return (
    <TitleForm
      initialTitle=""
      hint={t(hasStops ? 'editor.hintWithStop' : 'editor.hint')}
      submitLabel={t('editor.create')}
      saveTitle={(title) => creation.mutateAsync({ title, framieIds })}
      onSaved={({ id }) => navigation.replace('AdventureDetail', { adventureId: id })}
    >
      {!hasStops && (
        <View style={styles.planWalk}>
          <FieldLabel label={t('editor.planWalkLabel')} />
          <Card style={styles.planWalkCard}>
            <ListRow
              title={t('planWalk')}
              description={t('editor.planWalkDescription')}
              icon={Footprints}
              hasChevron
              onPress={() => navigation.replace('PlanWalk')}
            />
          </Card>
        </View>
      )}
    </TitleForm>
  );
}

function RenameForm({ adventureId }: { adventureId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useAdventure(adventureId);
  const update = useUpdateAdventure(adventureId);
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={48} height={12} />
      <Skeleton height={sizes.control} radius={radii.md} />
    </SkeletonGroup>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {(adventure) => (
        <TitleForm
          initialTitle={adventure.title}
          submitLabel={t('actions.save')}
          saveTitle={(title) => update.mutateAsync({ title })}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  planWalk: { gap: 6, marginTop: spacing.sm },
  planWalkCard: { paddingVertical: spacing.sm },
  skeleton: { padding: spacing.gutter },
}));
