from apps.chats.models import Chat, ChatMember, ChatType


def get_result_ids(page):
    return [result["id"] for result in page["results"]]


def get_message_ids(*messages):
    return [str(message.id) for message in messages]


def get_highlights(segments):
    return [segment["text"] for segment in segments if segment["isMatch"]]


def create_group(title, *members):
    group = Chat.objects.create(type=ChatType.GROUP, title=title, created_by=members[0])
    ChatMember.objects.bulk_create(ChatMember(chat=group, user=member) for member in members)
    return group
