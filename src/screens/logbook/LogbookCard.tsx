import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLatestMatches, useLogbookSummary } from '../../api/matches';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Icon } from '../../components/Icon';
import { PHOTO_PIN_PADDING } from '../../components/map';
import { ClusteredPhotoMap } from '../../components/map/ClusteredPhotoMap';
import { Text } from '../../components/Text';
import { joinCaption } from '../../lib/format';
import { createFittedCamera } from '../../lib/mapCamera';
import { createStyles } from '../../theme';
import { formatLogbookSummary } from './formatLogbookSummary';
import { useLogbookMapItems } from './useLogbookMapItems';

/** The card is too small for a whole world of pins, so it frames the latest ones. */
const FRAMED_PIN_COUNT = 10;

/** The signed-in user's way into the logbook. It loads its own data. */
export function LogbookCard() {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useLogbookSummary().data;
  const items = useLogbookMapItems(useLatestMatches().data?.items);
  const camera = useMemo(
    () => createFittedCamera(items.slice(0, FRAMED_PIN_COUNT), PHOTO_PIN_PADDING),
    [items],
  );
  const caption = summary && formatLogbookSummary(summary);
  return (
    <Card
      isFlush
      accessibilityLabel={joinCaption(t('title'), caption)}
      onPress={() => navigation.navigate('Logbook')}
    >
      <View aria-hidden>
        <ClusteredPhotoMap items={items} camera={camera} style={styles.map} />
      </View>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Headline variant="heading">{t('title')}</Headline>
          <Text variant="caption">{caption ?? ' '}</Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  map: { height: 176 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
