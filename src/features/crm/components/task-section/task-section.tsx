import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import type { Task, TaskClient, TaskDeal } from '@/infrastructure/api/generated/schema';
import { flattenPages } from '@/infrastructure/api/pagination';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';

import { useCurrentTime } from '../../hooks/use-current-time.hook';
import { useListTasksInfiniteQuery } from '../../services/tasks.service';
import { getTaskGroup } from '../../task-schedule';
import { DetailSection } from '../detail-section/detail-section';
import { TaskMenu } from '../task-menu/task-menu';
import { TaskRow } from '../task-row/task-row';

/** The tasks of one client or one deal. */
export function TaskSection({ client, deal }: { client?: TaskClient; deal?: TaskDeal }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const query = useListTasksInfiniteQuery({ clientId: client?.id, dealId: deal?.id });
  const menuSheet = useSheet<Task>();

  return (
    <>
      <DetailSection
        title={t('crm.tasks.title')}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('crm.tasks.add'),
          onPress: () => navigation.push('TaskEditor', { client, deal }),
        }}
        query={query}
        emptyText={t('crm.tasks.noneLinked')}
      >
        {flattenPages(query.currentData).map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            group={getTaskGroup(task, now)}
            parentId={(client ?? deal)?.id}
            onOpenMenu={menuSheet.open}
          />
        ))}
      </DetailSection>
      <TaskMenu sheet={menuSheet} />
    </>
  );
}
