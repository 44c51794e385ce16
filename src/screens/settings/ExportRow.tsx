import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTheme } from '../../theme';
import { useExport } from './useExport';

export function ExportRow() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const confirmation = useDisclosure();
  const { isExporting, startExport } = useExport();

  function confirmExport() {
    // On iOS an open sheet would cover the system's share sheet.
    confirmation.close();
    startExport();
  }

  return (
    <>
      <ListRow
        icon={Download}
        title={t(isExporting ? 'export.preparing' : 'export.title')}
        trailing={isExporting && <ActivityIndicator aria-hidden color={colors.primary} />}
        hasChevron={!isExporting}
        isDisabled={isExporting}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={confirmExport}
        title={t('export.title')}
        message={t('export.message')}
        confirmLabel={t('export.confirm')}
      />
    </>
  );
}
