from uuid import uuid4

RECEIVE_TIMEOUT_SECONDS = 10


async def receive_event(socket, event_type):
    """Return the payload of the next event of `event_type`, skipping other events."""
    while True:
        event = await socket.receive_json_from(timeout=RECEIVE_TIMEOUT_SECONDS)
        if event["type"] == event_type:
            return event["payload"]


async def send_text(socket, chat, text="hello", client_key=None):
    payload = {"chatId": str(chat.id), "clientKey": str(client_key or uuid4()), "text": text}
    await socket.send_json_to({"type": "message.send", "payload": payload})
