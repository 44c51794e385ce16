import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfileMedal } from '../../api/generated';
import { Button } from '../../components/Button';
import { Medal } from '../../components/Medal';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme';
import { describeMedalStatus } from './describeMedalStatus';

function MedalStatus({ medal }: { medal: ProfileMedal }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { isAwarded, progress, target } = medal;
  const status = describeMedalStatus(medal);
  if (isAwarded) {
    return <Tag label={status} icon={Check} tone="reward" />;
  }
  if (progress === null) {
    return <Tag label={status} icon={Lock} />;
  }
  return (
    <View style={styles.progress}>
      <ProgressBar value={progress} max={target} label={status} />
      <View style={styles.progressTexts}>
        <Text variant="caption">{status}</Text>
        <Text variant="caption">{t('medals.remaining', { count: target - progress })}</Text>
      </View>
    </View>
  );
}

interface MedalSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  medal: ProfileMedal;
}

export function MedalSheet({ medal, isOpen, onClose }: MedalSheetProps) {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const { code, isAwarded } = medal;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`common:medals.${code}.name`)}
      footer={<Button label={t('common:actions.done')} variant="outline" onPress={onClose} />}
    >
      <View style={styles.summary}>
        <Medal code={code} size={92} isLocked={!isAwarded} />
        <View style={styles.texts}>
          <Text variant="subheading">{t(`common:medals.${code}.description`)}</Text>
          <Text color="textSecondary">{t(`medals.explanations.${code}`)}</Text>
        </View>
      </View>
      <MedalStatus medal={medal} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  progressTexts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
