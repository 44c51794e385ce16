import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CategoryChips } from '../../../components/CategoryChips';
import { FieldLabel } from '../../../components/FieldLabel';
import { FormLayout } from '../../../components/FormLayout';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { Position } from '../../../lib/geo';
import type { RootStackParamList } from '../../../navigation/types';
import { getCoverFileName, getCoverPath } from '../../../offline/drafts/framieDraft';
import { useServices } from '../../../services/ServicesContext';
import { CoverField } from './CoverField';
import { DuplicateWarning } from './DuplicateWarning';
import {
  DESCRIPTION_MAX_LENGTH,
  framieFormSchema,
  type FramieValues,
  TITLE_LIMITS,
} from './framieForm';
import { LeaveEditorSheet } from './LeaveEditorSheet';
import { PositionField } from './PositionField';
import { saveFramie } from './saveFramie';
import { type FramieFormOptions, useFramieForm } from './useFramieForm';

const SET_OPTIONS = { shouldValidate: true };

export function FramieEditor({
  mapCenter,
  ...options
}: FramieFormOptions & { mapCenter?: Position }) {
  const { t } = useTranslation(['framie', 'common']);
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { files } = useServices();
  const { framie, storedDraft } = options;
  const { form, isChanged, resetDraft, deleteDraft } = useFramieForm(options);
  const { control, formState, handleSubmit, setValue } = form;
  const [title, category, position, cover] = useWatch({
    control,
    name: ['title', 'category', 'position', 'cover'],
  });
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const guard = useDiscardGuard(isChanged);
  const save = useMutation({
    mutationFn: async (values: FramieValues) => {
      const framieId = await saveFramie(files, framie, values);
      await deleteDraft();
      return framieId;
    },
  });

  function leaveAfterSave(framieId: string) {
    guard.allowLeaving();
    if (framie) {
      navigation.goBack();
      showToast({ message: t('editor.saved') });
    } else {
      navigation.replace('FramieDetail', { framieId });
    }
  }

  const submitForm = handleSubmit((values) => save.mutate(values, { onSuccess: leaveAfterSave }));

  function discardRestoredDraft() {
    setIsRestored(false);
    resetDraft();
  }

  const coverFileName = getCoverFileName({ cover });
  const photo = {
    photoPath: getCoverPath({ cover }),
    localUri: coverFileName && files.getFileUri(coverFileName),
  };
  const validTitle = framieFormSchema.shape.title.safeParse(title).data;
  const { errors } = formState;

  return (
    <>
      <FormLayout
        footer={
          <>
            {/* The field itself can be scrolled out of view. */}
            <InlineError message={Object.keys(errors).length > 0 ? t('editor.incomplete') : null} />
            <RequestErrorBanner error={save.error} onRetry={submitForm} />
            <Button
              label={t(framie ? 'editor.saveChanges' : 'editor.save')}
              isLoading={save.isPending || save.isSuccess}
              onPress={submitForm}
            />
          </>
        }
      >
        {isRestored && (
          <Banner
            tone="primary"
            icon={FilePen}
            message={t('editor.draftRestored')}
            action={{ label: t('editor.startOver'), onPress: discardRestoredDraft }}
          />
        )}
        <CoverField
          photo={photo}
          error={errors.cover?.message}
          onChange={(photoId) => setValue('cover', { photoId }, SET_OPTIONS)}
        />
        <FormTextField
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={t('editor.titlePlaceholder')}
          characterLimit={TITLE_LIMITS.max}
          autoCapitalize="sentences"
          enterKeyHint="done"
        />
        {validTitle !== undefined && position && (
          <DuplicateWarning title={validTitle} position={position} framieId={framie?.id} />
        )}
        <View style={styles.categoryField}>
          <FieldLabel label={t('common:categoryLabel')} />
          <CategoryChips
            value={category}
            onChange={(nextCategory) => setValue('category', nextCategory)}
          />
        </View>
        <PositionField
          value={framie?.isPositionLocked ? framie : position}
          mapCenter={mapCenter}
          pin={{ ...photo, title }}
          isLocked={framie?.isPositionLocked ?? false}
          error={errors.position?.message}
          onChange={({ lat, lng }) => setValue('position', { lat, lng }, SET_OPTIONS)}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('editor.description')}
          placeholder={t('editor.descriptionPlaceholder')}
          characterLimit={DESCRIPTION_MAX_LENGTH}
          multiline
        />
      </FormLayout>
      <LeaveEditorSheet {...guard.sheetProps} onDiscard={deleteDraft} />
    </>
  );
}

const styles = StyleSheet.create({
  categoryField: { gap: 2 },
});
