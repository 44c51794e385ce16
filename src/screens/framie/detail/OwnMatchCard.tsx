import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { MediaImage, type MediaImageProps } from '../../../components/MediaImage';
import { PhotoFrame } from '../../../components/PhotoFrame';
import { formatCaptureDate } from '../../../lib/dates';
import { usePendingMatch } from '../../../offline/uploads/uploadStore';
import { radii, spacing } from '../../../theme';
import { getUploadStatus } from '../listedFramie';
import { UploadTag } from '../UploadTag';
import type { DisplayedFramie } from './useDisplayedFramie';

interface MatchCardProps extends Omit<ListRowProps, 'title'> {
  photo: Pick<MediaImageProps, 'path' | 'localUri'>;
}

function MatchCard({ photo, ...rowProps }: MatchCardProps) {
  const { t } = useTranslation('framie');
  return (
    <Card style={styles.card}>
      <ListRow
        {...rowProps}
        title={t('ownMatch.title')}
        leading={
          <PhotoFrame tiltDegrees={-4} borderWidth={3} radius={radii.md} style={styles.frame}>
            <MediaImage {...photo} style={styles.photo} />
          </PhotoFrame>
        }
      />
    </Card>
  );
}

/** The viewer's photo of this framie. A photo in the upload queue replaces the server's. */
export function OwnMatchCard({ framie: { id, viewerMatch } }: { framie: DisplayedFramie }) {
  const navigation = useNavigation();
  const upload = usePendingMatch(id);
  if (upload) {
    const status = getUploadStatus(upload);
    return (
      <MatchCard
        photo={{ localUri: upload.localUri }}
        caption={formatCaptureDate(upload.payload.takenAt, 'dayMonthYear')}
        trailing={status && <UploadTag status={status} />}
        onPress={status && (() => navigation.navigate('Uploads'))}
      />
    );
  }
  if (!viewerMatch) {
    return null;
  }
  return (
    <MatchCard
      hasChevron
      photo={{ path: viewerMatch.photoPath }}
      caption={formatCaptureDate(viewerMatch.takenAt, 'dayMonthYear')}
      onPress={() => navigation.navigate('MatchDetail', { matchId: viewerMatch.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  frame: { width: 64, height: 72 },
  photo: { flex: 1 },
});
