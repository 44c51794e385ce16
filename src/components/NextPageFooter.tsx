import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorCodeMessage } from '../api/errorMessages';
import { loadNextPage, type PagedQuery } from '../api/pagination';
import { createStyles, useTheme } from '../theme';
import { RequestErrorBanner } from './RequestErrorBanner';
import { Text } from './Text';

/** The end of a list that has more pages: a spinner, or why the next page is missing. */
export function NextPageFooter({ query }: { query: PagedQuery<unknown> }) {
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
