import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/editor-loader/editor-loader';
import type { ScreenProps } from '@/navigation/route-params';

import { TaskForm } from '../components/task-form/task-form';
import { useGetTaskQuery } from '../services/tasks.service';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>) {
  const { t } = useTranslation();
  const { taskId, client = null, deal = null } = route.params ?? {};
  const query = useGetTaskQuery(taskId ?? skipToken);
  if (!taskId) return <TaskForm screenTitle={t('crm.tasks.new')} initialLink={{ client, deal }} />;

  const title = t('crm.tasks.one');
  return (
    <EditorLoader title={title} query={query}>
      {(task) => <TaskForm screenTitle={title} task={task} initialLink={{ client: task.client, deal: task.deal }} />}
    </EditorLoader>
  );
}
