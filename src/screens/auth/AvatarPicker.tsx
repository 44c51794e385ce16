import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';

const AVATAR_SIZE = 104;

interface AvatarPickerProps {
  handle: string;
  avatarPath: string | null;
  avatarUri: string | null;
  onPick(uri: string): void;
  onRemove(): void;
}

export function AvatarPicker({
  handle,
  avatarPath,
  avatarUri,
  onPick,
  onRemove,
}: AvatarPickerProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { photos } = useServices();
  const hasPhoto = Boolean(avatarUri ?? avatarPath);

  async function pickPhoto() {
    try {
      const uri = await photos.pickPhoto();
      if (uri) {
        onPick(uri);
      }
    } catch {
      showToast({ message: t('profile.photoFailed'), kind: 'error' });
    }
  }

  return (
    <View style={styles.picker}>
      <View style={styles.frame}>
        <Avatar user={{ handle, avatarPath }} localUri={avatarUri} size={AVATAR_SIZE} />
      </View>
      <View style={styles.actions}>
        <Button
          label={t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
          icon={ImagePlus}
          variant="soft"
          size="small"
          onPress={pickPhoto}
        />
        {hasPhoto && (
          <IconButton icon={Trash} label={t('profile.removePhoto')} onPress={onRemove} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  picker: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  frame: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoBorder,
    boxShadow: shadows.floating,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
