from django.urls import path

from apps.chats.views import chats, groups, messages, quick_replies

urlpatterns = [
    path("chats", chats.ChatListView.as_view()),
    path("chats/direct", chats.DirectChatView.as_view()),
    path("chats/groups", groups.GroupCreationView.as_view()),
    path("chats/unread-count", chats.UnreadCountView.as_view()),
    path("chats/<uuid:chat_id>", chats.ChatView.as_view()),
    path("chats/<uuid:chat_id>/read", chats.ChatReadView.as_view()),
    path("chats/<uuid:chat_id>/mute", chats.ChatMuteView.as_view()),
    path("chats/<uuid:chat_id>/title", groups.GroupTitleView.as_view()),
    path("chats/<uuid:chat_id>/members", groups.ChatMemberListView.as_view()),
    path("chats/<uuid:chat_id>/members/<uuid:user_id>", groups.GroupMemberView.as_view()),
    path("chats/<uuid:chat_id>/messages", messages.MessagePageView.as_view()),
    path("chats/<uuid:chat_id>/changes", messages.MessageChangesView.as_view()),
    path("chats/<uuid:chat_id>/files", messages.ChatFileListView.as_view()),
    path("messages/<uuid:message_id>", messages.MessageView.as_view()),
    path("messages/<uuid:message_id>/forward", messages.MessageForwardView.as_view()),
    path("quick-replies", quick_replies.QuickReplyListView.as_view()),
    path("quick-replies/<uuid:client_key>", quick_replies.QuickReplyView.as_view()),
]
