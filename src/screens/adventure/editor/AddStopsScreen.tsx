import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { type AdventureDetail, useAdventure, useUpdateAdventure } from '../../../api/adventures';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { QueryState } from '../../../components/QueryState';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SkeletonRows } from '../../../components/Skeleton';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLocationTracking } from '../../../hooks/useLocation';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles } from '../../../theme';
import { MAX_STOP_COUNT } from '../adventureRules';
import { FramieBrowser } from './FramieBrowser';

export function AddStopsScreen({ route }: RootScreenProps<'AddStops'>) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const query = useAdventure(route.params.adventureId);
  useLocationTracking();
  return (
    <Screen>
      <ScreenHeader title={t('draft.addStops')} caption={query.data?.title} backButton="close" />
      <QueryState query={query} skeleton={<SkeletonRows style={styles.skeleton} />}>
        {(adventure) => <StopSelection adventure={adventure} />}
      </QueryState>
    </Screen>
  );
}

function StopSelection({ adventure }: { adventure: AdventureDetail }) {
  const { t } = useTranslation(['adventure', 'errors']);
  const styles = useStyles();
  const navigation = useNavigation();
  const update = useUpdateAdventure(adventure.id);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const guard = useDiscardGuard(selectedIds.length > 0);
  const framieIds = [...adventure.stops.map(({ framieId }) => framieId), ...selectedIds];

  function toggleFramie(framieId: string) {
    if (selectedIds.includes(framieId)) {
      setSelectedIds(selectedIds.filter((id) => id !== framieId));
    } else if (framieIds.length >= MAX_STOP_COUNT) {
      showToast({ kind: 'info', message: t('errors:too_many_stops') });
    } else if (!framieIds.includes(framieId)) {
      setSelectedIds([...selectedIds, framieId]);
    }
  }

  function saveStops() {
    const onSuccess = () => {
      guard.allowLeaving();
      navigation.goBack();
    };
    update.mutate({ framieIds }, { onSuccess });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <FramieBrowser stops={adventure.stops} selectedIds={selectedIds} onToggle={toggleFramie} />
      <ScreenFooter>
        <RequestErrorBanner error={update.error} onRetry={saveStops} />
        <Button
          label={t('addStops.submit', { count: selectedIds.length })}
          isDisabled={selectedIds.length === 0}
          isLoading={update.isPending}
          onPress={saveStops}
        />
      </ScreenFooter>
      <ConfirmSheet {...guard.sheetProps} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  skeleton: { padding: spacing.gutter },
}));
