import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogbookSummary } from '../../api/matches';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createStyles } from '../../theme';
import { formatLogbookSummary } from './formatLogbookSummary';
import { LogbookMap } from './LogbookMap';
import { Timeline } from './Timeline';

type LogbookView = 'timeline' | 'map';

const VIEWS: LogbookView[] = ['timeline', 'map'];

export function LogbookScreen() {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const summary = useLogbookSummary().data;
  const [view, setView] = useState<LogbookView>('timeline');
  return (
    <Screen>
      <ScreenHeader title={t('title')} caption={summary && formatLogbookSummary(summary)} />
      <SegmentedControl<LogbookView>
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'timeline' ? <Timeline /> : <LogbookMap />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  views: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
}));
