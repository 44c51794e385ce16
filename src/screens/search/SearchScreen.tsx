import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, useWindowDimensions, View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '../../api/search';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { createStyles } from '../../theme';
import { RankingsView } from './RankingsView';
import { SearchPanel } from './SearchPanel';

/** On a lower screen, at the default text size, the rankings need the title's room. */
const MIN_TITLE_SCREEN_HEIGHT = 600;

export function SearchScreen() {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  /** Null while the search is closed and the rankings show. */
  const [text, setText] = useState<string | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const hasTitle = text === null && height / fontScale >= MIN_TITLE_SCREEN_HEIGHT;

  // Android keeps the field focused when its back button hides the keyboard, so `onBlur` misses it.
  useEffect(() => {
    if (text !== '') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', closeSearch);
    return () => subscription.remove();
  }, [text]);

  function closeSearch() {
    inputRef.current?.blur();
    setText(null);
  }

  function startSearch() {
    setText('');
    inputRef.current?.focus();
  }

  return (
    <Screen>
      {hasTitle && <ScreenHeader title={t('title')} caption={t('caption')} backButton="none" />}
      <View style={styles.bar}>
        <SearchField
          ref={inputRef}
          placeholder={t('placeholder')}
          value={text ?? ''}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setText}
          onFocus={() => setText((currentText) => currentText ?? '')}
          style={styles.field}
        />
        {text !== null && (
          <Button
            label={t('common:actions.cancel')}
            variant="text"
            size="small"
            onPress={closeSearch}
            style={styles.cancelButton}
          />
        )}
      </View>
      {text === null ? (
        <RankingsView onFindPeople={startSearch} />
      ) : (
        <SearchPanel text={text} onClear={startSearch} onClose={closeSearch} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
  cancelButton: { paddingHorizontal: spacing.xs },
}));
