import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { Button, type ButtonProps } from '../../components/Button';
import { categoryIcons } from '../../components/categoryIcons';
import { Illustration } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import type { Category } from '../../lib/categories';
import { createStyles } from '../../theme';
import type { Area } from './useArea';

/** Below this height, at the user's text size, the illustration would leave no map to pan. */
const MIN_ILLUSTRATED_HEIGHT = 720;
/** Below this one, the message would push the card over the banners. */
const MIN_MESSAGE_HEIGHT = 360;

export interface EmptyAreaStateProps {
  area: Area;
  category: Category | null;
  onCreate(): void;
  onClearFilter(): void;
}

interface Content {
  title: string;
  message: string;
  action: ButtonProps;
  illustration?: ComponentProps<typeof Illustration>;
}

function useContent({ area, category, onCreate, onClearFilter }: EmptyAreaStateProps): Content {
  const { t } = useTranslation(['explore', 'common']);
  const createAction = { label: t('create'), icon: Plus, onPress: onCreate };
  if (area.status === 'failed') {
    return {
      title: t('common:errorState.title'),
      message: getErrorMessage(area.error),
      action: { label: t('common:actions.retry'), icon: RefreshCw, onPress: area.refetch },
      illustration: { icon: TriangleAlert, tone: 'danger' },
    };
  }
  if (category) {
    return {
      title: t('filteredEmpty.title', { category: t(`common:categoryFilter.${category}`) }),
      message: t('filteredEmpty.message'),
      action: { label: t('filteredEmpty.action'), variant: 'soft', onPress: onClearFilter },
      illustration: { icon: categoryIcons[category] },
    };
  }
  if (area.status === 'offline') {
    return {
      title: t('offlineEmpty.title'),
      message: t('offlineEmpty.message'),
      action: createAction,
      illustration: { icon: CloudOff, tone: 'neutral' },
    };
  }
  return { title: t('empty.title'), message: t('empty.message'), action: createAction };
}

/** Says why an area has no framies. Only its button takes touches, so the map pans through it. */
export function EmptyAreaState(props: EmptyAreaStateProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { title, message, action, illustration } = useContent(props);
  const isCompact = height / fontScale < MIN_ILLUSTRATED_HEIGHT;
  const hasMessage = height / fontScale >= MIN_MESSAGE_HEIGHT;
  return (
    <View style={styles.state}>
      <View style={styles.texts}>
        {!isCompact && <Illustration {...illustration} />}
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {hasMessage && (
          <Text
            variant={isCompact ? 'small' : 'body'}
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {message}
          </Text>
        )}
      </View>
      <Button {...action} size={isCompact ? 'small' : 'regular'} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: { gap: spacing.md, padding: spacing.gutter, pointerEvents: 'box-none' },
  texts: { gap: 6, pointerEvents: 'none' },
}));
