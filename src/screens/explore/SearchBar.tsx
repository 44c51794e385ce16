import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../../api/me';
import { MAX_SEARCH_LENGTH } from '../../api/search';
import { IconButton } from '../../components/IconButton';
import { PointsBadge } from '../../components/PointsBadge';
import { PressableScale } from '../../components/PressableScale';
import { SearchField } from '../../components/SearchField';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStyles } from '../../theme';

interface SearchBarProps {
  /** Null while the search is closed. */
  text: string | null;
  onChangeText(text: string): void;
  onClose(): void;
}

export function SearchBar({ text, onChangeText, onClose }: SearchBarProps) {
  const { t } = useTranslation(['explore', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { pointsTotal } = useMe();
  const isOpen = text !== null;
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.bar}>
      {isOpen && <IconButton icon={ArrowLeft} label={t('common:actions.back')} onPress={onClose} />}
      <SearchField
        variant={isOpen ? 'outline' : 'floating'}
        aria-label={t('search.placeholder')}
        placeholder={t(isNarrow ? 'search.shortPlaceholder' : 'search.placeholder')}
        value={text ?? ''}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={onChangeText}
        onFocus={() => onChangeText(text ?? '')}
        style={styles.field}
        trailing={
          !isOpen && (
            <PressableScale
              aria-label={t('common:points', { count: pointsTotal })}
              onPress={() => navigation.navigate('PointHistory')}
              style={styles.points}
            >
              <PointsBadge points={pointsTotal} />
            </PressableScale>
          )
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
  points: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
