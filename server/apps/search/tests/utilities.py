def get_result_ids(page):
    return [result["id"] for result in page["results"]]


def get_message_ids(*messages):
    return [str(message.id) for message in messages]


def get_highlights(segments):
    return [segment["text"] for segment in segments if segment["isMatch"]]
