import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { Notice } from '@/components/notice/notice';
import { PagedList } from '@/components/paged-list/paged-list';
import { ListSectionHeader } from '@/components/section/section';
import { useToast } from '@/components/toast/toast-provider';
import type { Task } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useCurrentTime } from '../../hooks/use-current-time.hook';
import { useListTasksInfiniteQuery, useUpdateTaskMutation } from '../../services/tasks.service';
import { getTaskGroup, sortTasks } from '../../task-schedule';
import { TaskMenu } from '../task-menu/task-menu';
import { TaskRow } from '../task-row/task-row';

const UNDO_DURATION_MS = 6000;

export function TaskList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const now = useCurrentTime();
  const query = useListTasksInfiniteQuery({});
  const tasks = sortTasks(flattenPages(query.currentData));
  const menuSheet = useSheet<Task>();
  const [updateTask] = useUpdateTaskMutation();
  const [completedTask, setCompletedTask] = useState<Task>();

  useEffect(() => {
    if (!completedTask) return;
    const timer = setTimeout(() => setCompletedTask(undefined), UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [completedTask]);

  function undoCompletion(task: Task) {
    setCompletedTask(undefined);
    updateTask({ taskId: task.id, done: false }).unwrap().catch(toast.showError);
  }

  function renderTask({ item: task, index }: { item: Task; index: number }) {
    const group = getTaskGroup(task, now);
    const previousTask = tasks[index - 1];
    const startsGroup = !previousTask || getTaskGroup(previousTask, now) !== group;

    return (
      <>
        {startsGroup && <ListSectionHeader title={t(`crm.tasks.groups.${group}`)} />}
        <TaskRow task={task} group={group} onOpenMenu={menuSheet.open} onCompleted={setCompletedTask} />
      </>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        data={tasks}
        skeleton="rows"
        emptyState={{
          icon: 'checkmark-done',
          title: t('crm.tasks.emptyTitle'),
          description: t('crm.tasks.emptyDescription'),
          action: { label: t('crm.tasks.add'), onPress: () => navigation.navigate('TaskEditor') },
        }}
        renderItem={renderTask}
      />
      {completedTask && (
        <Notice
          isBanner
          tone="success"
          icon="checkmark-circle"
          message={t('crm.tasks.completed', { title: completedTask.title })}
          action={{ label: t('crm.tasks.undo'), onPress: () => undoCompletion(completedTask) }}
        />
      )}
      <TaskMenu sheet={menuSheet} />
    </>
  );
}
