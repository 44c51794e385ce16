import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { flattenPages, type PagedQuery } from '../../api/pagination';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon, type IconComponent } from '../../components/Icon';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme';

const PREVIEW_COUNT = 3;

interface PreviewSectionProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  /** The profile's count, which is used until the last page has loaded. */
  totalCount: number;
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
  emptyIcon: IconComponent;
  emptyMessage: string;
  seeAllLabel: string;
  onSeeAll(): void;
  /** A button under the cards. */
  action?: ReactNode;
}

/** The newest cards of a list, with a link to all of them. */
export function PreviewSection<Item extends { id: string }>(props: PreviewSectionProps<Item>) {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const { title, query, renderItem, seeAllLabel, onSeeAll, action } = props;
  const items = query.data && flattenPages(query.data);
  const totalCount = items && !query.hasNextPage ? items.length : props.totalCount;

  function renderContent() {
    if (items?.length === 0) {
      return (
        <View style={styles.emptySlot}>
          <Icon icon={props.emptyIcon} size={24} color="textSecondary" />
          <Text variant="small" color="textSecondary" style={styles.emptyMessage}>
            {props.emptyMessage}
          </Text>
        </View>
      );
    }
    if (items) {
      return items
        .slice(0, PREVIEW_COUNT)
        .map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>);
    }
    if (query.isPaused) {
      return <Banner tone="neutral" icon={CloudOff} message={t('common:offlineState.message')} />;
    }
    if (query.isError && !query.isFetching) {
      return <RequestErrorBanner error={query.error} onRetry={() => query.refetch()} />;
    }
    return props.skeleton;
  }

  return (
    <>
      <SectionHeader
        title={title}
        detail={totalCount > 0 ? totalCount : undefined}
        style={styles.header}
        trailing={
          totalCount > PREVIEW_COUNT && (
            <Button
              label={t('seeAll')}
              accessibilityLabel={seeAllLabel}
              variant="text"
              size="small"
              onPress={onSeeAll}
              style={styles.seeAllButton}
            />
          )
        }
      />
      {renderContent()}
      {action}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { marginTop: spacing.xs },
  seeAllButton: { paddingHorizontal: spacing.xs },
  emptySlot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
  emptyMessage: { flex: 1 },
}));
