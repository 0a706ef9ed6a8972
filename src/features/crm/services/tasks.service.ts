import { api } from '@/infrastructure/api/api';
import type {
  CreateTaskRequest,
  operations,
  PaginatedTaskList,
  PatchedUpdateTaskRequest,
  Task,
} from '@/infrastructure/api/generated/schema';
import { persistEndpoint } from '@/infrastructure/api/offline-cache';
import {
  createPageRequest,
  type Cursor,
  CURSOR_PAGINATION,
  type PagedData,
  trimToFirstPage,
} from '@/infrastructure/api/pagination';

import { invalidateOnSuccess, TASK_LIST_TAG } from './cache-tags';

type TaskListQuery = Omit<NonNullable<operations['listTasks']['parameters']['query']>, 'cursor'>;

function replaceTask({ pages }: PagedData<Task>, savedTask: Task): void {
  for (const page of pages) page.results = page.results.map((task) => (task.id === savedTask.id ? savedTask : task));
}

export const tasksApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.infiniteQuery<PaginatedTaskList, TaskListQuery, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => createPageRequest('/tasks', pageParam, queryArg),
      providesTags: [TASK_LIST_TAG],
    }),
    getUpcomingTasks: build.query<Task[], void>({
      query: () => '/tasks/upcoming',
      providesTags: [TASK_LIST_TAG],
    }),
    getTask: build.query<Task, string>({
      query: (taskId) => `/tasks/${taskId}`,
      providesTags: (_task, _error, taskId) => [{ type: 'Task', id: taskId }],
    }),
    createTask: build.mutation<Task, CreateTaskRequest>({
      query: (body) => ({ url: '/tasks', method: 'POST', body }),
      invalidatesTags: invalidateOnSuccess(TASK_LIST_TAG),
    }),
    updateTask: build.mutation<Task, PatchedUpdateTaskRequest & { taskId: string }>({
      query: ({ taskId, ...body }) => ({ url: `/tasks/${taskId}`, method: 'PATCH', body }),
      invalidatesTags: (task) => (task ? [TASK_LIST_TAG, { type: 'Task', id: task.id }] : []),
      // The lists must show a saved change even if fetching them again fails.
      async onQueryStarted(_changes, { dispatch, getState, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (!response) return;
        for (const listQuery of tasksApi.util.selectCachedArgsForQuery(getState(), 'listTasks')) {
          dispatch(tasksApi.util.updateQueryData('listTasks', listQuery, (data) => replaceTask(data, response.data)));
        }
      },
    }),
    deleteTask: build.mutation<void, string>({
      query: (taskId) => ({ url: `/tasks/${taskId}`, method: 'DELETE' }),
      invalidatesTags: invalidateOnSuccess(TASK_LIST_TAG),
    }),
  }),
});

persistEndpoint(tasksApi.endpoints.listTasks, { maxEntryCount: 20, trimData: trimToFirstPage });
persistEndpoint(tasksApi.endpoints.getTask, { maxEntryCount: 10 });

export const {
  useListTasksInfiniteQuery,
  useGetTaskQuery,
  useCreateTaskMutation,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
} = tasksApi;
