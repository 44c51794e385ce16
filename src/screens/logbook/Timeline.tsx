import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogbookSummary, useMatches } from '../../api/matches';
import { flattenPages, loadNextPage } from '../../api/pagination';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryState } from '../../components/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatCaptureDate } from '../../lib/dates';
import { usePendingMatches } from '../../offline/uploads/uploadStore';
import { createStyles } from '../../theme';
import { CountryStamps } from './CountryStamps';
import { LogbookEmptyState } from './LogbookEmptyState';
import { MatchEntry, TimelineSkeleton, UploadEntry } from './TimelineEntry';
import { createMatchRows, createQueueRows, type TimelineRow } from './timelineRows';

export function Timeline() {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const summaryQuery = useLogbookSummary();
  const countries = summaryQuery.data?.countries ?? [];
  const [selectedCode, setSelectedCode] = useState<string>();
  // Deleting a country's last match removes its stamp, and so its filter.
  const countryCode = countries.find(({ code }) => code === selectedCode)?.code;
  const query = useMatches(countryCode);
  const pendingMatches = usePendingMatches();
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch({ throwOnError: true }), summaryQuery.refetch()]),
  );

  const rows = useMemo(() => {
    const matches = flattenPages(query.data);
    // The server assigns the country, so a queued match has none yet.
    const queueRows = countryCode ? [] : createQueueRows(pendingMatches.values(), matches);
    return [...queueRows, ...createMatchRows(matches)];
  }, [countryCode, pendingMatches, query.data]);

  function renderRow(row: TimelineRow) {
    switch (row.kind) {
      case 'queueHeading':
        return <SectionHeader title={t('queue.title')} style={styles.heading} />;
      case 'upload':
        return <UploadEntry upload={row.upload} />;
      case 'month':
        return (
          <SectionHeader
            title={formatCaptureDate(row.takenAt, 'monthYear')}
            style={styles.heading}
          />
        );
      case 'match':
        return <MatchEntry match={row.match} isFirstOfDay={row.isFirstOfDay} />;
    }
  }

  const stamps = countries.length > 0 && (
    <CountryStamps countries={countries} selectedCode={countryCode} onSelect={setSelectedCode} />
  );

  // Queued matches are listed even when the server's are unavailable, so the states follow them.
  const footer = (
    <QueryState query={query} skeleton={<TimelineSkeleton />} stateStyle={styles.state}>
      {() => (rows.length > 0 ? <NextPageFooter query={query} /> : <LogbookEmptyState />)}
    </QueryState>
  );

  return (
    <VirtualList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={stamps || null}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={3}
      refreshControl={refreshControl}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomClearance }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { flexGrow: 1 },
  state: { paddingVertical: spacing.xxl },
}));
