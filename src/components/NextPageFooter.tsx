import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorCodeMessage } from '../api/errorMessages';
import { createStyles, useTheme } from '../theme';
import { RequestErrorBanner } from './RequestErrorBanner';
import { Text } from './Text';

/** The result of `useInfiniteQuery`. */
interface PagedQuery {
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isPaused: boolean;
  isRefetching: boolean;
  fetchNextPage(options: { cancelRefetch: boolean }): Promise<unknown>;
}

/** For a list's `onEndReached`. A refetch in progress finishes first, so that neither is lost. */
export async function loadNextPage(query: PagedQuery): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    // Without `cancelRefetch`, the call only joins the request in progress.
    await query.fetchNextPage({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}

/** The end of a list that has more pages: a spinner, or why the next page is missing. */
export function NextPageFooter({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }

  function renderStatus() {
    if (query.isPaused) {
      return (
        <Text variant="small" color="textSecondary" align="center">
          {getErrorCodeMessage('offline')}
        </Text>
      );
    }
    if (query.error && !query.isFetching) {
      return <RequestErrorBanner error={query.error} onRetry={() => loadNextPage(query)} />;
    }
    return <ActivityIndicator aria-label={t('loading')} color={colors.primary} />;
  }

  return <View style={styles.footer}>{renderStatus()}</View>;
}

const useStyles = createStyles(({ spacing }) => ({ footer: { paddingVertical: spacing.lg } }));
