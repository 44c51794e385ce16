import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdventure } from '../../api/adventures';
import { useCollection, useCreateCollection, useUpdateCollection } from '../../api/collections';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { createStyles, radii, sizes } from '../../theme';
import { CollectionEditorForm } from './CollectionEditorForm';
import {
  type CollectionValues,
  EMPTY_VALUES,
  getAdventureValues,
  getCollectionValues,
} from './collectionForm';

type EditorProps = RootScreenProps<'CollectionEditor'>;

export function CollectionEditorScreen({ route }: EditorProps) {
  const { t } = useTranslation('collection');
  const { collectionId, adventureId } = route.params ?? {};

  function renderEditor() {
    if (collectionId) {
      return <ExistingCollectionEditor collectionId={collectionId} />;
    }
    if (adventureId) {
      return <AdventureCollectionEditor adventureId={adventureId} />;
    }
    return <NewCollectionEditor initialValues={EMPTY_VALUES} />;
  }

  return (
    <Screen>
      <ScreenHeader
        backButton="close"
        title={t(collectionId ? 'editor.editTitle' : 'editor.createTitle')}
      />
      {renderEditor()}
    </Screen>
  );
}

function ExistingCollectionEditor({ collectionId }: { collectionId: string }) {
  const navigation = useNavigation();
  const query = useCollection(collectionId);
  const update = useUpdateCollection(collectionId);
  return (
    <QueryState query={query} skeleton={<EditorSkeleton />}>
      {(collection) => (
        <CollectionEditorForm
          initialValues={getCollectionValues(collection)}
          mutation={update}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryState>
  );
}

function AdventureCollectionEditor({ adventureId }: { adventureId: string }) {
  const query = useAdventure(adventureId);
  return (
    <QueryState query={query} skeleton={<EditorSkeleton />}>
      {(adventure) =>
        adventure.view === 'owner' ? (
          <NewCollectionEditor
            initialValues={getAdventureValues(adventure)}
            adventureId={adventureId}
          />
        ) : (
          <NewCollectionEditor initialValues={EMPTY_VALUES} />
        )
      }
    </QueryState>
  );
}

interface NewCollectionEditorProps {
  initialValues: CollectionValues;
  adventureId?: string;
}

function NewCollectionEditor({ initialValues, adventureId }: NewCollectionEditorProps) {
  const navigation = useNavigation<EditorProps['navigation']>();
  const creation = useCreateCollection(adventureId);
  return (
    <CollectionEditorForm
      initialValues={initialValues}
      mutation={creation}
      onSaved={({ id }) => navigation.replace('CollectionDetail', { collectionId: id })}
    />
  );
}

function EditorSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={48} height={12} />
      <Skeleton height={sizes.control} radius={radii.md} />
      <Skeleton height={72} radius={radii.card} />
      <Skeleton width={96} height={20} />
      <View style={styles.photos}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={110} radius={radii.md} style={styles.photo} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  photos: { flexDirection: 'row', gap: spacing.sm },
  photo: { flex: 1 },
}));
