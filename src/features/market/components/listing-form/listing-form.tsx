import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { RowGroup } from '@/components/card/card';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { InlineError } from '@/components/inline-error/inline-error';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { SelectField } from '@/components/select-field/select-field';
import { SwitchRow } from '@/components/switch-row/switch-row';
import { FormTextField } from '@/components/text-field/text-field';
import { useToast } from '@/components/toast/toast-provider';
import { getCategoryOptions } from '@/domains/listings/listing-categories';
import { useCreateListingMutation, useUpdateListingMutation } from '@/domains/listings/listings.service';
import { FormMoneyField } from '@/domains/money/components/money-field/money-field';
import type { Currency, Listing } from '@/infrastructure/api/generated/schema';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { useLatestDefaultValues } from '@/infrastructure/forms/use-latest-default-values.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useListingPhotos } from '../../hooks/use-listing-photos.hook';
import { createListingInput, createListingSchema } from '../../services/listing-schema';
import { PhotoEditor } from '../photo-editor/photo-editor';

interface ListingFormProps {
  title: string;
  currencies: Currency[];
  /** Undefined for a new listing. */
  listing: Listing | undefined;
}

export function ListingForm({ title, currencies, listing }: ListingFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  const [clientKey] = useState(randomUUID);
  const listingPhotos = useListingPhotos(listing?.imageKeys ?? []);
  const { imageKeys, isUploading, hasFailedUpload } = listingPhotos;

  const defaultValues = createListingInput(currencies, listing);
  const form = useApiForm({
    schema: createListingSchema(currencies),
    defaultValues,
    onSubmit: async (values) => {
      if (listing) {
        // Unchanged photos are omitted, because an outdated list would delete those added on another phone.
        const photoChanges = listingPhotos.isDirty && { imageKeys };
        await updateListing({ ...values, ...photoChanges, listingId: listing.id }).unwrap();
        navigation.goBack();
      } else {
        const newListing = await createListing({ ...values, imageKeys, clientKey }).unwrap();
        navigation.replace('ListingDetail', { listingId: newListing.id });
      }
      toast.showSuccess(t(!listing && values.active ? 'market.editor.published' : 'common.saved'));
    },
  });
  useLatestDefaultValues(form, defaultValues);
  const { control } = form;
  const category = useController({ control, name: 'category' });
  const { field: activeField } = useController({ control, name: 'active' });
  const submitLabel = t(!listing && activeField.value ? 'market.editor.publish' : 'common.save');
  const categoryPrompts = category.field.value ? [] : [{ value: '', label: t('market.editor.chooseCategory') }];

  return (
    <Screen
      header={<StackHeader title={title} />}
      offlineMessage={t('market.editor.offline')}
      footer={
        <ScreenFooter
          primaryAction={
            <Button
              label={isUploading ? t('market.editor.uploadingPhotos') : submitLabel}
              isDisabled={isUploading || hasFailedUpload}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          }
        >
          <InlineError message={hasFailedUpload ? t('market.editor.failedUploadError') : form.errorMessage} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <PhotoEditor listingPhotos={listingPhotos} />
        <FormTextField
          control={control}
          name="title"
          label={t('market.editor.title')}
          placeholder={t('market.editor.titlePlaceholder')}
        />
        <SelectField
          label={t('market.editor.category')}
          options={[...categoryPrompts, ...getCategoryOptions()]}
          value={category.field.value}
          onChange={category.field.onChange}
          errorMessage={category.fieldState.error?.message}
        />
        <FormMoneyField control={control} name="price" label={t('market.editor.price')} currencies={currencies} />
        <FormTextField
          control={control}
          name="unit"
          label={t('market.editor.unit')}
          placeholder={t('market.editor.unitPlaceholder')}
          autoCapitalize="none"
        />
        <FormTextField control={control} name="description" label={t('market.editor.description')} multiline />
        <RowGroup>
          <SwitchRow
            title={t('market.editor.active')}
            subtitle={t(activeField.value ? 'market.editor.activeHint' : 'market.editor.inactiveHint')}
            value={activeField.value}
            onChange={activeField.onChange}
          />
        </RowGroup>
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={(form.isDirty || listingPhotos.isDirty) && !form.isSubmitting} />
    </Screen>
  );
}
