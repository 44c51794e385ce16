import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useMatch } from '../../api/matches';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { showToast } from '../../components/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { enqueueMatch } from '../../offline/uploads/enqueue';
import { useUploadStore } from '../../offline/uploads/uploadStore';
import { createStyles } from '../../theme';
import type { Capture } from './capture';
import type { MatchTarget } from './useMatchTarget';

function ReplacementNotice({ matchId }: { matchId: string | null }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const { data: match } = useMatch(matchId);

  function getCollectionMessage(): string {
    if (!match) {
      return t('confirm.unknownCollections');
    }
    const titles = match.collections
      .filter(({ isPublic }) => isPublic)
      .map(({ title }) => t('confirm.collectionTitle', { title }));
    const count = titles.length;
    return count > 0 ? t('confirm.publicCollections', { count, titles: titles.join(', ') }) : '';
  }

  const message = `${t('confirm.replacement')} ${getCollectionMessage()}`.trim();
  return (
    <ScrollView style={styles.notice}>
      <Banner tone="reward" icon={RefreshCw} message={message} />
    </ScrollView>
  );
}

interface ConfirmPanelProps {
  target: MatchTarget;
  capture: Capture;
  onRetake(): void;
}

/** Retake or use the photo. Leaving any other way asks first. */
export function ConfirmPanel({ target, capture, onRetake }: ConfirmPanelProps) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const navigation = useNavigation();
  const discardGuard = useDiscardGuard(true);

  function closeAfterSaving() {
    const { pauseReason } = useUploadStore.getState();
    if (pauseReason) {
      const message = t(pauseReason === 'wifi_required' ? 'saved.wifi' : 'saved.offline');
      showToast({ message, kind: 'info' });
    }
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  const { framieId, title } = target;
  const { mutate, isError, isIdle } = useMutation({
    mutationFn: () =>
      enqueueMatch({ framieId, title, photoUri: capture.photoUri, capture: capture.payload }),
  });
  const isSaving = !isIdle && !isError;

  return (
    <>
      {target.isReplacement && !isSaving && <ReplacementNotice matchId={target.matchId} />}
      <InlineError message={isError ? t('confirm.storeFailed') : null} />
      <View style={styles.actions}>
        <Button
          label={t('confirm.retake')}
          variant="onDark"
          isDisabled={isSaving}
          onPress={onRetake}
          style={styles.retake}
        />
        <Button
          label={t('confirm.use')}
          icon={Check}
          isLoading={isSaving}
          onPress={() => mutate(undefined, { onSuccess: closeAfterSaving })}
          style={styles.use}
        />
      </View>
      <ConfirmSheet
        {...discardGuard.sheetProps}
        title={t('confirm.discardTitle')}
        message={t('confirm.discardMessage')}
        confirmLabel={t('confirm.discard')}
        cancelLabel={t('confirm.keep')}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { flexGrow: 0, maxHeight: 160 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  retake: { flexGrow: 2 },
  use: { flexGrow: 3 },
}));
