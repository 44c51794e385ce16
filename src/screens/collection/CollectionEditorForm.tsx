import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import type { CollectionFields } from '../../api/collections';
import type { SavedCollection } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { InlineError } from '../../components/InlineError';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDisclosure } from '../../hooks/useDisclosure';
import { sumRewardPoints } from '../../lib/points';
import { createStyles } from '../../theme';
import {
  collectionSchema,
  type CollectionValues,
  MAX_PHOTO_COUNT,
  TITLE_LIMITS,
} from './collectionForm';
import { PhotoOrderGrid } from './PhotoOrderGrid';
import { PhotoPicker } from './PhotoPicker';

interface CollectionEditorFormProps {
  initialValues: CollectionValues;
  /** The result of `useCreateCollection` or `useUpdateCollection`. */
  mutation: {
    mutate(
      fields: CollectionFields,
      options: { onSuccess(collection: SavedCollection): void },
    ): void;
    isPending: boolean;
    error: unknown;
  };
  onSaved(collection: SavedCollection): void;
}

export function CollectionEditorForm({
  initialValues,
  mutation,
  onSaved,
}: CollectionEditorFormProps) {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const picker = useDisclosure();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(collectionSchema),
    defaultValues: initialValues,
  });
  const { field: photosField, fieldState: photosState } = useController({
    control,
    name: 'photos',
  });
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const photos = photosField.value;
  const isPublic = visibilityField.value === 'public';

  const saveCollection = handleSubmit(({ title, visibility }) => {
    const matchIds = photos.map(({ matchId }) => matchId);
    mutation.mutate(
      { title, matchIds, visibility },
      {
        onSuccess: (collection) => {
          showToast({ message: t('editor.saved'), points: sumRewardPoints(collection.rewards) });
          discardGuard.allowLeaving();
          onSaved(collection);
        },
      },
    );
  });

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  const footer = (
    <>
      <RequestErrorBanner error={mutation.error} onRetry={saveCollection} />
      <Button label={t('editor.save')} isLoading={mutation.isPending} onPress={saveCollection} />
    </>
  );

  return (
    <>
      <FormLayout scrollRef={scrollRef} footer={footer}>
        <FormTextField
          control={control}
          name="title"
          label={t('editor.titleLabel')}
          placeholder={t('editor.titlePlaceholder')}
          characterLimit={TITLE_LIMITS.max}
          returnKeyType="done"
        />
        <Card style={styles.visibility}>
          <SwitchRow
            icon={isPublic ? Globe : Lock}
            title={t('editor.public')}
            description={t(`editor.visibility.${visibilityField.value}`)}
            value={isPublic}
            onChange={(isOn) => visibilityField.onChange(isOn ? 'public' : 'private')}
          />
        </Card>
        <View style={styles.photosHeading}>
          <SectionHeader
            title={t('editor.photos')}
            detail={t('editor.selectedCount', { count: photos.length, max: MAX_PHOTO_COUNT })}
            trailing={
              photos.length > 0 && (
                <Button
                  label={t('editor.addPhotos')}
                  icon={Plus}
                  variant="soft"
                  size="small"
                  onPress={openPicker}
                />
              )
            }
          />
          {photos.length > 1 && (
            <Text variant="small" color="textSecondary">
              {t('editor.orderHint')}
            </Text>
          )}
          <InlineError message={photosState.error?.message} />
        </View>
        {photos.length > 0 ? (
          <PhotoOrderGrid photos={photos} onChange={photosField.onChange} scrollRef={scrollRef} />
        ) : (
          <Card isFlush>
            <EmptyState
              icon={Images}
              title={t('editor.emptyTitle')}
              message={t('editor.choosePhotosHint', { max: MAX_PHOTO_COUNT })}
              action={{
                label: t('editor.choosePhotos'),
                icon: Plus,
                variant: 'soft',
                onPress: openPicker,
              }}
            />
          </Card>
        )}
      </FormLayout>
      {picker.isOpen && (
        <PhotoPicker photos={photos} onChange={photosField.onChange} onClose={picker.close} />
      )}
      <ConfirmSheet {...discardGuard.sheetProps} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  visibility: { paddingVertical: spacing.xs },
  photosHeading: { gap: spacing.xs },
}));
