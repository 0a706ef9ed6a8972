from uuid import uuid4

from django.utils import timezone

from apps.chats.models import Chat, Message
from apps.chats.services.chats import get_or_create_direct_chat, mark_chat_read
from apps.chats.services.groups import create_group
from apps.chats.services.messages import send_message
from apps.chats.services.quick_replies import save_quick_reply
from dev.sample_data.clock import travel_back
from dev.sample_data.files import upload_picture
from dev.sample_data.people import Actors

# Ana's direct chats, as (hours ago, sender, text).
DIRECT_MESSAGES: dict[str, list[tuple[float, str, str]]] = {
    "maya": [
        (340, "maya", "Hello Ana. We tried your espresso at Harbor Café, and would like it in our lobby."),
        (339, "ana", "Lovely to hear! I can bring samples on Thursday."),
        (170, "maya", "The team picked the house blend. Could you send a price list?"),
        (169, "ana", "Of course: https://solis-roasters.example/price-list"),
        (96, "ana", "I sent INV-2027-0042 for the samples this morning, due in 30 days as agreed."),
        (0.9, "maya", "Can you do 40 bags a month from February?"),
        (0.8, "ana", "Yes, at 18.50 a bag."),
        (0.6, "maya", "Great. Here’s the agreement."),
    ],
    "daniel": [
        (150, "daniel", "We count inventory on Mondays, so Tuesday is better for deliveries."),
        (149, "ana", "Tuesday it is. Back door?"),
        (148, "daniel", "Yes, after 7. Call +1 202 555 0143 if it’s locked."),
    ],
    "nina": [
        (75, "nina", "Could you invite Luca to the tasting? He asked about the new labels."),
        (74, "ana", "Done. Friday at 4."),
        (22, "ana", "Sending the samples today"),
    ],
    "luca": [
        (400, "ana", "The last invoice is paid, thank you"),
        (399, "luca", "¡Gracias, Ana! The label sketches follow next week."),
        (27, "luca", "The first sketches are ready whenever you have ten minutes."),
    ],
    "tom": [
        (120, "ana", "Tom, do the kraft boxes hold six 1 kg bags?"),
        (119, "tom", "Six fit well. Eight if you lay them flat."),
    ],
}

GROUP_MESSAGES = [
    (30, "nina", "Welcome, both. Let’s keep deliveries and packaging in here."),
    (2, "tom", "Please put the PO number on the invoice so accounts can match it"),
    (1.5, "nina", "Can everyone do early on Tuesday?"),
    (1.2, "tom", "Delivery at 7 works for us"),
]

QUICK_REPLIES = ["Thanks, received.", "Your order ships on Tuesday morning.", "Could you send me your PO number?"]


def send_messages(*, chat: Chat, actors: Actors, messages: list[tuple[float, str, str]]) -> None:
    for hours_ago, sender_name, text in messages:
        with travel_back(hours=hours_ago):
            send_message(sender=actors[sender_name].user, chat_id=chat.id, client_key=uuid4(), text=text)


def create_group_chat(actors: Actors) -> None:
    ana, nina, tom = (actors[name].user for name in ("ana", "nina", "tom"))
    with travel_back(hours=31):
        group = create_group(user=nina, client_key=uuid4(), title="Harbor Café team", user_ids=[ana.id, tom.id])
        photo = upload_picture(owner=tom, name="cups")
        send_message(sender=tom, chat_id=group.id, client_key=uuid4(), text="The new cups", attachment_id=photo.id)
    send_messages(chat=group, actors=actors, messages=GROUP_MESSAGES)


def create_chats(actors: Actors) -> None:
    ana = actors["ana"].user
    for peer_name, messages in DIRECT_MESSAGES.items():
        with travel_back(days=30):
            chat = get_or_create_direct_chat(user=ana, peer=actors[peer_name].user)
        send_messages(chat=chat, actors=actors, messages=messages)
    create_group_chat(actors)
    for text in QUICK_REPLIES:
        save_quick_reply(owner=ana, client_key=uuid4(), text=text)


def mark_earlier_messages_read() -> None:
    """Leave unread only what each member received in the last three hours, after their own last message."""
    with travel_back(hours=3):
        cutoff_time = timezone.now()
    for message in Message.objects.order_by("sequence"):
        for member in message.chat.members.all():
            if message.sent_at < cutoff_time or member.user_id == message.sender_id:
                mark_chat_read(user=member.user, chat_id=message.chat_id, sequence=message.sequence)
