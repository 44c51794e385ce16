import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type AdventureDetail, fetchAdventureGpx, useCopyAdventure } from '../../../api/adventures';
import { GPX_FILE_NAME } from '../../../api/exportFile';
import { showErrorToast, showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';

export function useExportGpx({ id, title }: AdventureDetail) {
  const { files, share } = useServices();
  return useMutation({
    mutationFn: async () => {
      await files.writeTextFile(GPX_FILE_NAME, await fetchAdventureGpx(id));
      const uri = files.getFileUri(GPX_FILE_NAME);
      await share.shareFile({ uri, mimeType: 'application/gpx+xml', title });
    },
    onError: showErrorToast,
  });
}

/** Copies the adventure to a new draft and opens that draft. */
export function useCopyToDraft({ id, view }: AdventureDetail) {
  const { t } = useTranslation('adventure');
  const navigation = useNavigation();
  const { mutate, isPending } = useCopyAdventure();
  function copyToDraft() {
    mutate(id, {
      onSuccess: (draft) => {
        showToast({ message: t(view === 'public' ? 'publicView.copied' : 'menu.duplicated') });
        navigation.dispatch(StackActions.replace('AdventureDetail', { adventureId: draft.id }));
      },
      onError: showErrorToast,
    });
  }
  return { copyToDraft, isPending };
}
