from django.urls import path

from apps.crm.views import clients, deals, overview, related, spreadsheets, tasks

urlpatterns = [
    path("crm/overview", overview.CrmOverviewView.as_view()),
    path("clients", clients.ClientListView.as_view()),
    path("clients/duplicates", clients.DuplicateClientsView.as_view()),
    path("clients/export", spreadsheets.ClientExportView.as_view()),
    path("clients/import", spreadsheets.ClientImportView.as_view()),
    path("clients/import/preview", spreadsheets.ClientImportPreviewView.as_view()),
    path("clients/participant", clients.ParticipantClientView.as_view()),
    path("clients/<uuid:client_id>", clients.ClientView.as_view()),
    path("clients/<uuid:client_id>/deletion-counts", clients.ClientDeletionCountsView.as_view()),
    path("clients/<uuid:client_id>/link", clients.ClientLinkView.as_view()),
    path("clients/<uuid:client_id>/related", related.ClientRelatedView.as_view()),
    path("deals", deals.DealListView.as_view()),
    path("deals/stages", deals.StageSummariesView.as_view()),
    path("deals/<uuid:deal_id>", deals.DealView.as_view()),
    path("deals/<uuid:deal_id>/attachments", related.DealAttachmentsView.as_view()),
    path("deals/<uuid:deal_id>/chats/<uuid:chat_id>", related.DealChatView.as_view()),
    path("deals/<uuid:deal_id>/documents/<uuid:document_id>", related.DealDocumentView.as_view()),
    path("tasks", tasks.TaskListView.as_view()),
    path("tasks/upcoming", tasks.UpcomingTasksView.as_view()),
    path("tasks/<uuid:task_id>", tasks.TaskView.as_view()),
]
