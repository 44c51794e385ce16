import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MatchDetail } from '../../api/generated';
import { MediaImage } from '../../components/MediaImage';
import { PhotoFrame } from '../../components/PhotoFrame';
import { PressableScale } from '../../components/PressableScale';
import { Tag } from '../../components/Tag';
import { formatCaptureDate } from '../../lib/dates';
import { joinCaption } from '../../lib/format';
import { createStyles } from '../../theme';

interface MatchPhotoProps {
  match: MatchDetail;
  hasPendingRetake: boolean;
}

export function MatchPhoto({ match, hasPendingRetake }: MatchPhotoProps) {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const navigation = useNavigation();
  const { photoPath: path, framieTitle: title, placeLabel, takenAt } = match;

  function openViewer() {
    const caption = joinCaption(placeLabel, formatCaptureDate(takenAt, 'dayMonthYear'));
    navigation.navigate('PhotoViewer', { photos: [{ path, title, caption }], initialIndex: 0 });
  }

  return (
    <PressableScale
      aria-label={t('match.openPhoto', { title })}
      onPress={openViewer}
      style={styles.button}
    >
      <PhotoFrame borderWidth={6} tiltDegrees={-1.2} style={styles.frame}>
        <MediaImage path={path} size="full" style={StyleSheet.absoluteFill} />
      </PhotoFrame>
      {hasPendingRetake && (
        <Tag label={t('match.retakePending')} icon={Clock} tone="reward" style={styles.tag} />
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: { marginVertical: spacing.xs },
  frame: { aspectRatio: 4 / 3 },
  tag: { position: 'absolute', top: spacing.lg, left: spacing.lg },
}));
