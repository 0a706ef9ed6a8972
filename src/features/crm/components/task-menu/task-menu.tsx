import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet/action-sheet';
import type { SheetState } from '@/components/bottom-sheet/use-sheet.hook';
import { useToast } from '@/components/toast/toast-provider';
import type { Task } from '@/infrastructure/api/generated/schema';
import { formatDayAndTime, formatTime } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useUpdateTaskMutation } from '../../services/tasks.service';
import { getSuggestedDueTimes } from '../../task-schedule';
import { DeleteTaskSheet } from '../delete-task-sheet/delete-task-sheet';

const DUE_TIME_ICONS = { inOneHour: 'time-outline', tomorrow: 'sunny-outline', nextWeek: 'calendar-outline' } as const;

/** Reschedules, edits or deletes a task of a list. */
export function TaskMenu({ sheet: { item: task, isOpen, close } }: { sheet: SheetState<Task> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateTask] = useUpdateTaskMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  if (!task) return null;

  const rescheduleActions = getSuggestedDueTimes(dayjs()).map(({ name, dueAt }): SheetAction => ({
    icon: DUE_TIME_ICONS[name],
    label: t(`crm.tasks.dueTimes.${name}`),
    description: name === 'tomorrow' ? formatTime(dueAt) : formatDayAndTime(dueAt),
    onPress: () =>
      updateTask({ taskId: task.id, dueAt: dueAt.toISOString(), done: false })
        .unwrap()
        .then(() => toast.showSuccess(t('crm.tasks.rescheduled', { time: formatDayAndTime(dueAt) })), toast.showError),
  }));

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={close}
        title={task.title}
        actions={[
          ...rescheduleActions,
          {
            icon: 'create-outline',
            label: t('crm.tasks.editOrPickTime'),
            onPress: () => navigation.push('TaskEditor', { taskId: task.id }),
          },
          {
            icon: 'trash-outline',
            label: t('crm.tasks.delete'),
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      <DeleteTaskSheet task={task} isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </>
  );
}
