import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '@/components/bottom-sheet/bottom-sheet';
import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { FormTextField } from '@/components/text-field/text-field';
import { createTextSchema } from '@/infrastructure/forms/field-schemas';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';

const groupTitleSchema = z.object({ title: createTextSchema({ minLength: 1, maxLength: 80 }) });

interface GroupTitleSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onHidden?: () => void;
  sheetTitle: string;
  submitLabel: string;
  initialTitle?: string;
  onSubmit: (title: string) => Promise<unknown>;
}

export function GroupTitleSheet({
  isOpen,
  onClose,
  onHidden,
  sheetTitle,
  submitLabel,
  initialTitle = '',
  onSubmit,
}: GroupTitleSheetProps) {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: groupTitleSchema,
    defaultValues: { title: initialTitle },
    onSubmit: ({ title }) => onSubmit(title).then(onClose),
  });

  return (
    <BottomSheet isOpen={isOpen} title={sheetTitle} onClose={onClose} onHidden={onHidden}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('chats.group.name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <InlineError message={form.errorMessage} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </BottomSheet>
  );
}
