import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useDuplicateFramies } from '../../../api/framies';
import { Banner } from '../../../components/Banner';
import { MediaImage } from '../../../components/MediaImage';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatDistance } from '../../../hooks/useFormatDistance';
import type { Position } from '../../../lib/geo';
import type { RootStackParamList } from '../../../navigation/types';
import { radii } from '../../../theme';

const CHECK_DELAY_MS = 400;

interface DuplicateWarningProps {
  /** A valid title. */
  title: string;
  position: Position;
  /** The framie being edited. */
  framieId?: string;
}

/** Advice only: it renders nothing offline or after a failure, and never prevents saving. */
export function DuplicateWarning({ title, position, framieId }: DuplicateWarningProps) {
  const { t } = useTranslation(['framie', 'common']);
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const formatDistance = useFormatDistance();
  const [debouncedTitle] = useDebounce(title, CHECK_DELAY_MS);
  const duplicate = useDuplicateFramies(debouncedTitle, position, framieId).data?.items[0];
  const message =
    duplicate &&
    t('editor.duplicate', {
      title: duplicate.title,
      distance: formatDistance(duplicate.distanceM),
    });
  useAnnouncement(message);
  if (!duplicate || !message) {
    return null;
  }
  return (
    <Banner
      tone="reward"
      message={message}
      leading={<MediaImage path={duplicate.coverPath} size="pin" style={styles.thumbnail} />}
      action={{
        label: t('common:actions.view'),
        onPress: () => navigation.push('FramieDetail', { framieId: duplicate.id }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, marginLeft: -4, borderRadius: radii.sm },
});
