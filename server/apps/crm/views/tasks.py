from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import AuthenticatedListView, AuthenticatedView
from apps.crm.models import Task
from apps.crm.selectors.tasks import get_tasks, get_upcoming_tasks
from apps.crm.serializers.tasks import (
    CreateTaskSerializer,
    TaskListQuerySerializer,
    TaskSerializer,
    UpdateTaskSerializer,
)
from apps.crm.services.tasks import create_task, delete_task, update_task


@extend_schema_view(get=extend_schema(operation_id="listTasks", parameters=[TaskListQuerySerializer]))
class TaskListView(AuthenticatedListView):
    serializer_class = TaskSerializer

    def get_queryset(self) -> QuerySet[Task]:
        return get_tasks(owner=self.user, **TaskListQuerySerializer.parse_input(self.request.query_params))

    @extend_schema(operation_id="createTask", request=CreateTaskSerializer, responses=TaskSerializer)
    def post(self, request: Request) -> Response:
        task = create_task(owner=self.user, **CreateTaskSerializer.parse_input(request.data))
        return Response(TaskSerializer(task).data)


class UpcomingTasksView(AuthenticatedView):
    @extend_schema(operation_id="getUpcomingTasks", responses=TaskSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(TaskSerializer(get_upcoming_tasks(owner=self.user), many=True).data)


class TaskView(AuthenticatedView):
    @extend_schema(operation_id="getTask", responses=TaskSerializer)
    def get(self, request: Request, task_id: UUID) -> Response:
        return Response(TaskSerializer(get_tasks(owner=self.user).get(id=task_id)).data)

    @extend_schema(operation_id="updateTask", request=UpdateTaskSerializer, responses=TaskSerializer)
    def patch(self, request: Request, task_id: UUID) -> Response:
        changes = UpdateTaskSerializer.parse_input(request.data, partial=True)
        return Response(TaskSerializer(update_task(owner=self.user, task_id=task_id, **changes)).data)

    @extend_schema(operation_id="deleteTask", responses={204: None})
    def delete(self, request: Request, task_id: UUID) -> Response:
        delete_task(owner=self.user, task_id=task_id)
        return Response(status=HTTPStatus.NO_CONTENT)
