from django.urls import path

from apps.search import views

urlpatterns = [
    path("search/messages", views.MessageSearchView.as_view()),
    path("search/chats", views.ChatSearchView.as_view()),
    path("search/chats/<uuid:chat_id>/matches", views.ConversationSearchView.as_view()),
    path("search/senders", views.SenderSearchView.as_view()),
]
