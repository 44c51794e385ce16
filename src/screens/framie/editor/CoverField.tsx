import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import type { PinContent } from '../../../components/map/PhotoPin';
import { MediaImage } from '../../../components/MediaImage';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { storeDraftPhoto } from '../../../offline/drafts/draftStorage';
import { useServices } from '../../../services/ServicesContext';
import { createStyles } from '../../../theme';
import { CoverCamera } from '../../match/CoverCamera';

export const COVER_HEIGHT = 176;

interface CoverFieldProps {
  photo: Pick<PinContent, 'photoPath' | 'localUri'>;
  error?: string;
  /** Receives a file name in the documents directory. */
  onChange(photoId: string): void;
}

export function CoverField({ photo: { photoPath, localUri }, error, onChange }: CoverFieldProps) {
  const { t } = useTranslation('framie');
  const styles = useStyles();
  const services = useServices();
  const camera = useDisclosure();

  function showPhotoError() {
    showToast({ kind: 'error', message: t('cover.failed') });
  }

  function storePhoto(uri: string | null) {
    if (uri) {
      storeDraftPhoto(services, uri).then(onChange, showPhotoError);
    }
  }

  function pickPhoto() {
    services.photos.pickPhoto().then(storePhoto, showPhotoError);
  }

  return (
    <View style={styles.field}>
      {photoPath || localUri ? (
        <View>
          <MediaImage
            path={photoPath}
            localUri={localUri}
            size="full"
            label={t('cover.label')}
            style={styles.photo}
          />
          <View style={[styles.buttons, styles.photoButtons]}>
            <IconButton icon={Camera} label={t('cover.takePhoto')} onPress={camera.open} />
            <IconButton icon={ImageIcon} label={t('cover.choosePhoto')} onPress={pickPhoto} />
          </View>
        </View>
      ) : (
        <View style={[styles.emptySlot, Boolean(error) && styles.invalid]}>
          <View style={styles.texts}>
            <Text variant="heading" align="center">
              {t('cover.emptyTitle')}
            </Text>
            <Text variant="small" color="textSecondary" align="center">
              {t('cover.emptyMessage')}
            </Text>
          </View>
          <View style={styles.buttons}>
            <Button
              variant="soft"
              size="small"
              icon={Camera}
              label={t('cover.camera')}
              onPress={camera.open}
            />
            <Button
              variant="soft"
              size="small"
              icon={ImageIcon}
              label={t('cover.library')}
              onPress={pickPhoto}
            />
          </View>
        </View>
      )}
      <InlineError message={error} />
      <CoverCamera isOpen={camera.isOpen} onClose={camera.close} onCapture={storePhoto} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: { gap: 6 },
  photo: { height: COVER_HEIGHT, borderRadius: radii.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  photoButtons: { position: 'absolute', right: 10, bottom: 10 },
  emptySlot: {
    minHeight: COVER_HEIGHT,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  texts: { gap: spacing.xs },
}));
