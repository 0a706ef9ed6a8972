import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import type { Task } from '@/infrastructure/api/generated/schema';

import { useDeleteTaskMutation } from '../../services/tasks.service';

interface DeleteTaskSheetProps {
  task: Task;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteTaskSheet({ task, isOpen, onClose, onDeleted }: DeleteTaskSheetProps) {
  const { t } = useTranslation();
  const [deleteTask] = useDeleteTaskMutation();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('crm.tasks.deleteTitle')}
      description={t('crm.tasks.deleteDescription', { title: task.title })}
      confirmLabel={t('crm.tasks.delete')}
      onConfirm={() => deleteTask(task.id).unwrap().then(onDeleted)}
    />
  );
}
