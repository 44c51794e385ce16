import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useLocationTracking } from '../../../hooks/useLocation';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles } from '../../../theme';
import { NoOriginState, PlanSkeleton, TooFewFramiesState } from './PlanStates';
import { useSaveWalk } from './useSaveWalk';
import { useWalkOrigin, useWalkPlan, type WalkOptions } from './useWalkPlan';
import { WalkOptionFields } from './WalkOptionFields';
import { WalkPreview } from './WalkPreview';

const DEFAULT_OPTIONS: WalkOptions = { durationMinutes: 60, categories: [] };

export function PlanWalkScreen({ route }: RootScreenProps<'PlanWalk'>) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const permission = useLocationTracking();
  const requestedOrigin = route.params?.origin;
  const origin = useWalkOrigin(requestedOrigin);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const plan = useWalkPlan(origin, options);
  const { saveWalk, isSavingDraft, isStarting } = useSaveWalk();
  const stops = plan.data ?? [];
  const hasPlan = stops.length > 0;
  return (
    <Screen>
      <ScreenHeader
        title={t('planWalk')}
        caption={t(requestedOrigin ? 'plan.nearMapCenter' : 'plan.nearYou')}
        backButton="close"
      />
      <ScreenScrollView hasFooter={hasPlan}>
        <WalkOptionFields options={options} onChange={setOptions} />
        {origin ? (
          <QueryState query={plan} skeleton={<PlanSkeleton />}>
            {() =>
              hasPlan ? (
                <WalkPreview origin={origin} stops={stops} />
              ) : (
                <TooFewFramiesState origin={origin} options={options} onChange={setOptions} />
              )
            }
          </QueryState>
        ) : (
          <NoOriginState permission={permission} />
        )}
      </ScreenScrollView>
      {hasPlan && (
        <ScreenFooter isRow>
          <Button
            label={t('plan.saveDraft')}
            variant="outline"
            isLoading={isSavingDraft}
            onPress={() => saveWalk({ stops, shouldStart: false })}
            style={styles.button}
          />
          <Button
            label={t('plan.startNow')}
            isLoading={isStarting}
            onPress={() => saveWalk({ stops, shouldStart: true })}
            style={styles.button}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ button: { flexGrow: 1, flexShrink: 1 } }));
