import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { FormTextField } from '@/components/text-field/text-field';
import { profileSchema } from '@/domains/users/profile-schema';
import { createApiError } from '@/infrastructure/api/api-error';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';

import { useCheckNameMutation } from '../../services/sealing.service';

const printedNameSchema = z.object({ name: profileSchema.shape.displayName });

interface PrintedNameSheetProps {
  isOpen: boolean;
  initialName: string;
  onClose: () => void;
  onSubmit: (printedName: string) => void;
}

export function PrintedNameSheet({ isOpen, initialName, onClose, onSubmit }: PrintedNameSheetProps) {
  const { t } = useTranslation();
  const [checkName] = useCheckNameMutation();

  const form = useApiForm({
    schema: printedNameSchema,
    defaultValues: { name: initialName },
    async onSubmit({ name }) {
      const { isPrintable } = await checkName({ name }).unwrap();
      if (!isPrintable) throw createApiError('name_not_printable', 'The name check returned isPrintable=false.');
      onSubmit(name);
      onClose();
    },
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('pdf.signature.spellTitle')}
      description={t('pdf.signature.spellDescription')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('pdf.signature.spellLabel')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <InlineError message={form.errorMessage} />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </BottomSheet>
  );
}
