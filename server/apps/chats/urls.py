from django.urls import path

from apps.chats import views

urlpatterns = [
    path("chats", views.ChatListView.as_view()),
    path("chats/direct", views.DirectChatView.as_view()),
    path("chats/unread-count", views.UnreadCountView.as_view()),
    path("chats/<uuid:chat_id>", views.ChatView.as_view()),
    path("chats/<uuid:chat_id>/read", views.ChatReadView.as_view()),
    path("chats/<uuid:chat_id>/messages", views.MessagePageView.as_view()),
    path("chats/<uuid:chat_id>/changes", views.MessageChangesView.as_view()),
    path("messages/<uuid:message_id>", views.MessageView.as_view()),
]
