import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { createResolver } from './create-resolver';
import { isApiError } from '../api/api-error';
import { getErrorMessage, getFieldErrorMessage } from '../i18n/error-messages';

interface ApiFormOptions<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Sends the request. A rejection is shown at its fields or as `errorMessage`, and the input stays. */
  onSubmit: (values: Output) => Promise<unknown>;
}

export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;

  function showError(error: unknown) {
    const serverErrors = isApiError(error) ? Object.entries(error.fieldErrors) : [];
    const fieldErrors = serverErrors.filter(([name]) => name in defaultValues);
    for (const [name, [firstError]] of fieldErrors) {
      form.setError(name as Path<Input>, { message: getFieldErrorMessage(firstError?.code ?? 'invalid') });
    }
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
  }

  const handleSubmit = form.handleSubmit((values) => onSubmit(values).catch(showError));

  function submitForm() {
    if (!isSubmitting) void handleSubmit();
  }

  return { ...form, submitForm, isSubmitting, isDirty, errorMessage: errors.root?.message };
}
