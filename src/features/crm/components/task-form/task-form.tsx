import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { IconButton } from '@/components/icon-button/icon-button';
import { FormTextField } from '@/components/text-field/text-field';
import { requestNotificationPermission } from '@/domains/notifications/notifications.thunks';
import type { Task } from '@/infrastructure/api/generated/schema';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { useLatestDefaultValues } from '@/infrastructure/forms/use-latest-default-values.hook';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';

import { DueTimeField } from './due-time-field';
import { OpenLinkRow } from './open-link-row';
import { TaskLinkField } from './task-link-field';
import { type TaskLink, taskSchema } from '../../form-schemas';
import { useCreateTaskMutation, useUpdateTaskMutation } from '../../services/tasks.service';
import { getDefaultDueTime } from '../../task-schedule';
import { DeleteTaskSheet } from '../delete-task-sheet/delete-task-sheet';
import { EditorScreen } from '../editor-screen/editor-screen';

interface TaskFormProps {
  screenTitle: string;
  task?: Task;
  initialLink: TaskLink;
}

export function TaskForm({ screenTitle, task, initialLink }: TaskFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const [clientKey] = useState(randomUUID);
  const [isDeleting, setIsDeleting] = useState(false);
  // "Mark as done" submits the form too, so that it loses no edit.
  const doneRef = useRef<boolean>(undefined);

  const defaultValues = {
    title: task?.title ?? '',
    dueAt: task ? new Date(task.dueAt) : getDefaultDueTime(dayjs()),
    link: initialLink,
  };
  const form = useApiForm({
    schema: taskSchema,
    defaultValues,
    async onSubmit(values) {
      if (task) {
        await updateTask({ taskId: task.id, ...values, done: doneRef.current }).unwrap();
      } else {
        await createTask({ clientKey, ...values }).unwrap();
        void dispatch(requestNotificationPermission());
      }
      navigation.goBack();
    },
  });
  useLatestDefaultValues(form, defaultValues);
  const { control } = form;

  function submitTask(done?: boolean) {
    doneRef.current = done;
    form.submitForm();
  }

  return (
    <EditorScreen
      title={screenTitle}
      form={{ ...form, submitForm: submitTask, isDirty: form.isDirty && !isDeleting }}
      headerActions={
        task && <IconButton icon="trash-outline" label={t('crm.tasks.delete')} onPress={() => setIsDeleting(true)} />
      }
      secondaryAction={
        task && (
          <Button
            variant="secondary"
            label={t(task.done ? 'crm.tasks.reopen' : 'crm.tasks.markDone')}
            isDisabled={form.isSubmitting}
            onPress={() => submitTask(!task.done)}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('crm.fields.title')}
        placeholder={t('crm.tasks.titlePlaceholder')}
        autoFocus={!task}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field }) => (
          <DueTimeField value={field.value} onChange={field.onChange} isDone={task?.done ?? false} />
        )}
      />
      <Controller
        control={control}
        name="link"
        render={({ field }) => (
          <>
            <TaskLinkField value={field.value} onChange={field.onChange} />
            {task && <OpenLinkRow link={field.value} />}
          </>
        )}
      />
      {task && (
        <DeleteTaskSheet
          task={task}
          isOpen={isDeleting}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </EditorScreen>
  );
}
