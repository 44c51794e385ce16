import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAddStop, useOwnAdventures } from '../../api/adventures';
import { getErrorMessage } from '../../api/errorMessages';
import type { OwnAdventureSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { joinCaption } from '../../lib/format';
import { createStyles, useTheme } from '../../theme';
import { MAX_STOP_COUNT } from './adventureRules';
import { combineAdventureLists } from './combineAdventureLists';
import { StopThumbnail } from './StopThumbnail';

interface AdventurePickerSheetProps {
  framieId: string;
  isOpen: boolean;
  onClose(): void;
}

/** Adds a framie to one of the user's drafts, or to a new adventure. */
export function AdventurePickerSheet({ framieId, isOpen, onClose }: AdventurePickerSheetProps) {
  const { t } = useTranslation(['adventure', 'common']);
  const navigation = useNavigation();
  const addStop = useAddStop(framieId);

  function closeSheet() {
    addStop.reset();
    onClose();
  }

  function addToAdventure(adventureId: string) {
    if (addStop.isPending) {
      return;
    }
    addStop.mutate(adventureId, {
      onSuccess: ({ title }) => {
        onClose();
        showToast({
          message: t('picker.added', { title }),
          action: {
            label: t('common:actions.view'),
            onPress: () => navigation.navigate('AdventureDetail', { adventureId }),
          },
        });
      },
    });
  }

  function openEditor() {
    closeSheet();
    navigation.navigate('AdventureEditor', { framieIds: [framieId] });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('picker.title')}
      footer={
        <>
          <InlineError message={addStop.error && getErrorMessage(addStop.error)} />
          <Button label={t('newAdventure')} icon={Plus} onPress={openEditor} />
        </>
      }
    >
      <AdventureOptions
        framieId={framieId}
        savingId={addStop.isPending ? addStop.variables : null}
        onSelect={addToAdventure}
      />
    </Sheet>
  );
}

interface AdventureOptionsProps {
  framieId: string;
  savingId: string | null;
  onSelect(adventureId: string): void;
}

function AdventureOptions({ framieId, savingId, onSelect }: AdventureOptionsProps) {
  const { t } = useTranslation('adventure');
  const query = combineAdventureLists([
    useOwnAdventures('draft', framieId),
    useOwnAdventures('active', framieId),
  ]);
  return (
    <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
      {(adventures) =>
        adventures.length === 0 ? (
          <>
            <Illustration />
            <Text color="textSecondary" align="center">
              {t('picker.empty')}
            </Text>
          </>
        ) : (
          <View>
            {adventures.map((adventure) => (
              <AdventureOption
                key={adventure.id}
                adventure={adventure}
                isSaving={adventure.id === savingId}
                onPress={() => onSelect(adventure.id)}
              />
            ))}
            <InlineError message={query.nextPageError && getErrorMessage(query.nextPageError)} />
            {query.hasNextPage && (
              <Button
                label={t('picker.showMore')}
                variant="text"
                isLoading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
          </View>
        )
      }
    </QueryState>
  );
}

function getDisabledReason({ containsFramie, status, stopCount }: OwnAdventureSummary) {
  if (containsFramie) {
    return 'alreadyAdded';
  }
  if (status !== 'draft') {
    return 'started';
  }
  return stopCount >= MAX_STOP_COUNT ? 'full' : null;
}

const REASON_ICONS = { alreadyAdded: Check, started: Lock, full: Lock };

interface AdventureOptionProps {
  adventure: OwnAdventureSummary;
  isSaving: boolean;
  onPress(): void;
}

function AdventureOption({ adventure, isSaving, onPress }: AdventureOptionProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const { colors } = useTheme();
  const reason = getDisabledReason(adventure);
  const icon = (
    <Icon
      icon={reason ? REASON_ICONS[reason] : Plus}
      color={reason ? 'textSecondary' : 'primaryText'}
    />
  );
  return (
    <ListRow
      title={adventure.title}
      caption={joinCaption(
        t(`status.${adventure.status}`).toLowerCase(),
        t('stopCount', { count: adventure.stopCount }),
      )}
      description={reason ? t(`picker.${reason}`, { count: MAX_STOP_COUNT }) : undefined}
      leading={<StopThumbnail stop={adventure.previewStops[0]} style={styles.thumbnail} />}
      trailing={isSaving ? <ActivityIndicator color={colors.primary} /> : icon}
      isDisabled={reason !== null}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(() => ({ thumbnail: { width: 56, height: 56 } }));
