import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMe } from '../../api/me';
import { type ModerationListKind, useModerationList } from '../../api/moderation';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ModerationCard, ModerationCardSkeleton } from './ModerationCard';

const LIST_KINDS = ['reported', 'hidden'] as const;

export function ModerationScreen({ navigation }: RootScreenProps<'Moderation'>) {
  const { t } = useTranslation('moderation');
  const { role } = useMe();
  const [listKind, setListKind] = useState<ModerationListKind>('reported');
  return (
    <Screen>
      <ScreenHeader title={t('title')} caption={t('caption')} />
      {role === 'moderator' ? (
        <>
          <SegmentedControl<ModerationListKind>
            options={LIST_KINDS.map((value) => ({ value, label: t(`lists.${value}.name`) }))}
            value={listKind}
            onChange={setListKind}
            style={styles.segments}
          />
          <ModerationList key={listKind} kind={listKind} onChangeKind={setListKind} />
        </>
      ) : (
        <EmptyState
          icon={Lock}
          sideIcons={[Flag, Eye]}
          tone="neutral"
          title={t('forbidden.title')}
          message={t('forbidden.message')}
          action={{ label: t('forbidden.action'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

interface ModerationListProps {
  kind: ModerationListKind;
  onChangeKind(kind: ModerationListKind): void;
}

function ModerationList({ kind, onChangeKind }: ModerationListProps) {
  const { t } = useTranslation('moderation');
  const query = useModerationList(kind);
  const isQueue = kind === 'reported';
  return (
    <PagedList
      query={query}
      hasGaps
      // The key keeps a recycled cell from inheriting another target's request or open sheet.
      renderItem={(item) => <ModerationCard key={item.id} item={item} isHidden={!isQueue} />}
      skeleton={<ModerationCardSkeleton />}
      emptyState={
        <EmptyState
          icon={isQueue ? ShieldCheck : EyeOff}
          sideIcons={[Flag, Images]}
          title={t(`lists.${kind}.emptyTitle`)}
          message={t(`lists.${kind}.emptyMessage`)}
          action={{
            label: t(`lists.${kind}.emptyAction`),
            variant: 'outline',
            onPress: () => onChangeKind(isQueue ? 'hidden' : 'reported'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
