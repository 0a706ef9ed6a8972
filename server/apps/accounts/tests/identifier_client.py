from apps.common.tests.utilities import get_emailed_code


def get_mailbox(identifier):
    return identifier.value if identifier.type == "email" else f"{identifier.value[1:]}@sms.handsel.example"


class IdentifierClient:
    """The identifier API as one signed-in user calls it."""

    def __init__(self, user, api_client):
        self.user = user
        self.api_client = api_client
        self.primary = user.identifiers.get(is_primary=True)

    def post(self, path, **body):
        return self.api_client.post(f"/identifiers/{path}", body, format="json")

    def get_values(self):
        return {identifier["value"] for identifier in self.api_client.get("/identifiers").json()["identifiers"]}

    def request_authorization(self, action, email, recipient=None):
        return self.post("authorization-code", action=action, email=email, recipientId=(recipient or self.primary).id)

    def authorize(self, action, email, recipient=None):
        recipient = recipient or self.primary
        self.request_authorization(action, email, recipient)
        return {"recipientId": recipient.id, "code": get_emailed_code(recipient.value)}

    def add_email(self, email, **fields):
        return self.post("emails", email=email, authorization=self.authorize("add", email), **fields)

    def request_code(self, identifier):
        self.post(f"{identifier.id}/code")
        return get_emailed_code(get_mailbox(identifier))

    def submit_code(self, identifier, code):
        return self.post(f"{identifier.id}/verify", code=code)

    def verify(self, identifier):
        return self.submit_code(identifier, self.request_code(identifier))

    def make_primary(self, identifier, recipient=None):
        authorization = self.authorize("make_primary", identifier.value, recipient)
        return self.post(f"{identifier.id}/make-primary", authorization=authorization)

    def remove_email(self, identifier):
        return self.post(f"{identifier.id}/remove", authorization=self.authorize("remove", identifier.value))
