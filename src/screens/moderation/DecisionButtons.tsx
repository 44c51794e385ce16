import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { ModerationItem } from '../../api/generated';
import { type Decision, useDecideTarget } from '../../api/moderation';
import { Button, type ButtonProps } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineError } from '../../components/InlineError';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme';

const BUTTON_PROPS: Record<Decision, Pick<ButtonProps, 'icon' | 'variant'>> = {
  dismiss: { icon: Check, variant: 'outline' },
  hide: { icon: EyeOff, variant: 'dangerSoft' },
  restore: { icon: Eye, variant: 'soft' },
};

interface DecisionButtonsProps {
  item: ModerationItem;
  isHidden: boolean;
}

export function DecisionButtons({ item, isHidden }: DecisionButtonsProps) {
  const { t } = useTranslation('moderation');
  const { title } = item.preview;
  const hideConfirmation = useDisclosure();
  const mutation = useDecideTarget(item, (decision) =>
    showToast({ message: t(`decisions.${decision}.done`, { title }) }),
  );
  const decisions: Decision[] = isHidden ? ['restore'] : ['dismiss', 'hide'];

  function confirmHide() {
    hideConfirmation.close();
    mutation.mutate('hide');
  }

  return (
    <>
      <InlineError message={mutation.error && getErrorMessage(mutation.error)} />
      <View style={styles.buttons}>
        {decisions.map((decision) => (
          <Button
            key={decision}
            {...BUTTON_PROPS[decision]}
            size="small"
            label={t(`decisions.${decision}.action`)}
            accessibilityLabel={t(`decisions.${decision}.label`, { title })}
            isLoading={mutation.isPending && mutation.variables === decision}
            isDisabled={mutation.isPending && mutation.variables !== decision}
            onPress={decision === 'hide' ? hideConfirmation.open : () => mutation.mutate(decision)}
            style={styles.button}
          />
        ))}
      </View>
      <ConfirmSheet
        isOpen={hideConfirmation.isOpen}
        onClose={hideConfirmation.close}
        onConfirm={confirmHide}
        isDestructive
        title={t('hideConfirmation.title', { title })}
        message={t(`hideConfirmation.${item.targetType}`)}
        confirmLabel={t('decisions.hide.action')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
