import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { IconButton } from '@/components/icon-button/icon-button';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { useToast } from '@/components/toast/toast-provider';
import { Touchable } from '@/components/touchable/touchable';
import type { Task } from '@/infrastructure/api/generated/schema';
import { playImpactHaptic } from '@/infrastructure/device/haptics';
import { formatDayAndTime } from '@/infrastructure/i18n/formatters';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import type { ColorName } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createTaskRowStyles } from './task-row.styles';
import { useUpdateTaskMutation } from '../../services/tasks.service';
import { getTaskLinkName, type TaskGroup } from '../../task-schedule';

const DUE_TIME_COLORS: Record<TaskGroup, ColorName> = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'mutedText',
  done: 'mutedText',
};

interface TaskRowProps {
  task: Task;
  group: TaskGroup;
  onOpenMenu: (task: Task) => void;
  onCompleted?: (task: Task) => void;
  /** The client or deal whose screen shows the row, and which it need not name. */
  parentId?: string;
}

export const TaskRow = memoizeRow(function TaskRow({ task, group, onOpenMenu, onCompleted, parentId }: TaskRowProps) {
  const styles = useThemedStyles(createTaskRowStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateTask] = useUpdateTaskMutation();
  // The check mark changes at once, and the row moves to its new group once the change is saved.
  const [toggledTask, setToggledTask] = useState<Task>();
  const isChecked = toggledTask === task ? !task.done : task.done;
  const linkName = (task.client ?? task.deal)?.id === parentId ? undefined : getTaskLinkName(task);

  async function toggleTask() {
    playImpactHaptic();
    setToggledTask(isChecked === task.done ? task : undefined);
    const { error } = await updateTask({ taskId: task.id, done: !isChecked });
    setToggledTask(undefined);
    if (error) return toast.showError(error);
    if (!isChecked) onCompleted?.(task);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={isChecked}
        onPress={toggleTask}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isChecked ? 'success' : 'mutedText'}
        />
      </Touchable>
      <Touchable onPress={() => navigation.push('TaskEditor', { taskId: task.id })} style={styles.text}>
        <AppText
          weight="semibold"
          color={isChecked ? 'mutedText' : 'text'}
          numberOfLines={2}
          style={isChecked && styles.completedTitle}
        >
          {task.title}
        </AppText>
        <AppText variant="secondary" color="mutedText" numberOfLines={2}>
          <AppText variant="secondary" color={DUE_TIME_COLORS[group]}>
            {formatDayAndTime(task.dueAt)}
          </AppText>
          {linkName && ` · ${linkName}`}
        </AppText>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        variant="muted"
        label={t('crm.tasks.optionsFor', { title: task.title })}
        onPress={() => onOpenMenu(task)}
      />
    </View>
  );
});
