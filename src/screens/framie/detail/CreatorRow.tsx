import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useOpenMaps } from '../../../hooks/useOpenMaps';
import { formatHandle } from '../../../lib/format';
import { sizes, spacing } from '../../../theme';
import type { DisplayedFramie } from './useDisplayedFramie';

/** The creator, when there is one, beside the Directions button. */
export function CreatorRow({ framie }: { framie: DisplayedFramie }) {
  const { t } = useTranslation('framie');
  const navigation = useNavigation();
  const openMaps = useOpenMaps(framie);
  const { creator } = framie;

  return (
    <View style={styles.row}>
      {creator?.handle && (
        <PressableScale
          aria-label={t('detail.addedByLabel', { handle: creator.handle })}
          onPress={() => navigation.navigate('UserProfile', { userId: creator.id })}
          style={[styles.row, styles.flexible]}
        >
          <Avatar user={creator} size={40} />
          <View style={styles.flexible}>
            <Text variant="caption">{t('detail.addedBy')}</Text>
            <Text variant="bodyStrong" numberOfLines={1}>
              {formatHandle(creator)}
            </Text>
          </View>
        </PressableScale>
      )}
      <Button
        variant="soft"
        size="small"
        icon={Navigation}
        label={t('detail.directions')}
        onPress={openMaps}
        style={!creator && styles.flexible}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  flexible: { flex: 1 },
});
