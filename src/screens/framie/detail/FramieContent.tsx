import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { Icon } from '../../../components/Icon';
import { PinMap } from '../../../components/map';
import { MediaImage } from '../../../components/MediaImage';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatDistance } from '../../../hooks/useFormatDistance';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useDistanceTo } from '../../../hooks/useLocation';
import { formatNumber, formatSignedNumber } from '../../../lib/format';
import { FIRST_MATCH_POINTS } from '../../../lib/points';
import type { RootStackParamList } from '../../../navigation/types';
import { usePendingMatch } from '../../../offline/uploads/uploadStore';
import { spacing } from '../../../theme';
import { AdventurePickerSheet } from '../../adventure/AdventurePickerSheet';
import { CoverLayout } from './CoverLayout';
import { CreatorRow } from './CreatorRow';
import { FramieActions } from './FramieActions';
import { FramieDescription } from './FramieDescription';
import { FramieNotice } from './FramieNotice';
import { OwnMatchCard } from './OwnMatchCard';
import type { DisplayedFramie, FramieQuery } from './useDisplayedFramie';

/** The pin's image is already cached, so it stands in while the full photo loads, and offline. */
function FramieCover({ framie: { coverPath, localUri, title } }: { framie: DisplayedFramie }) {
  const { t } = useTranslation('framie');
  return (
    <>
      <MediaImage path={coverPath} localUri={localUri} size="pin" style={StyleSheet.absoluteFill} />
      <MediaImage
        path={coverPath}
        localUri={localUri}
        size="full"
        label={t('detail.cover', { title })}
        style={styles.fullCover}
      />
    </>
  );
}

function FramieStats({ framie }: { framie: DisplayedFramie }) {
  const { t } = useTranslation('framie');
  const formatDistance = useFormatDistance();
  const distanceM = useDistanceTo(framie);
  const { matchCount, viewerMatch } = framie;
  return (
    <StatRow
      stats={[
        {
          value: distanceM === null ? t('detail.noDistance') : formatDistance(distanceM),
          label: t('detail.away'),
        },
        { value: formatNumber(matchCount), label: t('detail.matches', { count: matchCount }) },
        {
          value: formatSignedNumber(FIRST_MATCH_POINTS),
          label: t(viewerMatch ? 'detail.earned' : 'detail.points'),
        },
      ]}
    />
  );
}

function FramieHeading({ framie }: { framie: DisplayedFramie }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text variant="caption" color="primaryText">
        {t(`category.${framie.category}`).toLowerCase()}
      </Text>
      <Headline variant="display">{framie.title}</Headline>
      {Boolean(framie.placeLabel) && (
        <View style={styles.placeRow}>
          <Icon icon={MapPin} size={15} color="textSecondary" />
          <Text color="textSecondary" style={styles.flexible}>
            {framie.placeLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

export function FramieContent({ framie, query }: { framie: DisplayedFramie; query: FramieQuery }) {
  const { t } = useTranslation('framie');
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const adventurePicker = useDisclosure();
  const { id, title, lat, lng, coverPath, localUri } = framie;
  const hasMatchPhoto = Boolean(usePendingMatch(id)) || framie.isMatched;
  const isHidden = framie.status === 'hidden';
  const hasFooterIcons = !useIsNarrow();

  function showOnMap() {
    navigation.popTo('Tabs', { screen: 'Explore', params: { center: { lat, lng } } });
  }

  return (
    <>
      <CoverLayout
        title={title}
        headerActions={!framie.uploadStatus && <FramieActions framie={framie} />}
        cover={<FramieCover framie={framie} />}
      >
        <FramieHeading framie={framie} />
        <FramieNotice framie={framie} />
        <FramieStats framie={framie} />
        <OwnMatchCard framie={framie} />
        <FramieDescription framie={framie} query={query} />
        <CreatorRow framie={framie} />
        <Card isFlush accessibilityLabel={t('detail.showOnMap')} onPress={showOnMap}>
          <PinMap pin={{ title, lat, lng, photoPath: coverPath, localUri }} style={styles.map} />
        </Card>
        {framie.coverCredit && (
          <Text variant="caption">{t('detail.coverCredit', { credit: framie.coverCredit })}</Text>
        )}
      </CoverLayout>
      <ScreenFooter isRow>
        <Button
          variant="outline"
          icon={hasFooterIcons ? Camera : undefined}
          label={t(hasMatchPhoto ? 'detail.retake' : 'detail.match')}
          isDisabled={isHidden}
          onPress={() => navigation.navigate('MatchCamera', { framieId: id })}
          style={styles.matchButton}
        />
        <Button
          icon={hasFooterIcons ? Plus : undefined}
          label={t('detail.addToAdventure')}
          isDisabled={isHidden || framie.uploadStatus !== undefined}
          onPress={adventurePicker.open}
          style={styles.addButton}
        />
      </ScreenFooter>
      <AdventurePickerSheet
        framieId={id}
        isOpen={adventurePicker.isOpen}
        onClose={adventurePicker.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  placeRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
  matchButton: { flexGrow: 1 },
  addButton: { flexGrow: 4 },
  fullCover: { flex: 1, backgroundColor: 'transparent' },
  map: { height: 150 },
});
