import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncedEmptyState } from '../../components/AnnouncedEmptyState';
import { EmptyState, type Illustration } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useBackButton } from '../../hooks/useBackButton';
import { useSearchQueryText } from '../../hooks/useSearchQueryText';
import { createStyles } from '../../theme';
import { AdventureResults, CollectionResults, UserResults } from './resultLists';

const SEGMENTS = ['users', 'adventures', 'collections'] as const;

type Segment = (typeof SEGMENTS)[number];

const RESULT_LISTS = {
  users: UserResults,
  adventures: AdventureResults,
  collections: CollectionResults,
};

const ILLUSTRATIONS: Record<Segment, ComponentProps<typeof Illustration>> = {
  users: { icon: Users, sideIcons: [Compass, Camera] },
  adventures: { icon: Route, sideIcons: [MapPin, Flag] },
  collections: { icon: Images, sideIcons: [Mountain, Camera] },
};

interface SearchPanelProps {
  text: string;
  onClear(): void;
  onClose(): void;
}

export function SearchPanel({ text, onClear, onClose }: SearchPanelProps) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const [segment, setSegment] = useState<Segment>('users');
  const debouncedText = useSearchQueryText(text);
  const ResultList = RESULT_LISTS[segment];
  useBackButton(onClose);

  return (
    <>
      <SegmentedControl<Segment>
        accessibilityLabel={t('segmentLabel')}
        options={SEGMENTS.map((value) => ({ value, label: t(`${value}.label`) }))}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {debouncedText === '' ? (
        <ScreenScrollView>
          <EmptyState
            {...ILLUSTRATIONS[segment]}
            title={t(`${segment}.promptTitle`)}
            message={t(`${segment}.promptMessage`)}
            style={styles.aboveKeyboard}
          />
        </ScreenScrollView>
      ) : (
        <ResultList
          key={debouncedText}
          text={debouncedText}
          stateStyle={styles.aboveKeyboard}
          emptyState={
            <AnnouncedEmptyState
              {...ILLUSTRATIONS[segment]}
              icon={SearchX}
              tone="neutral"
              title={t('noResults', { text: debouncedText })}
              message={t(`${segment}.emptyMessage`)}
              action={{ label: t('startOver'), variant: 'outline', onPress: onClear }}
              style={styles.aboveKeyboard}
            />
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  aboveKeyboard: { justifyContent: 'flex-start', paddingTop: spacing.xl },
}));
