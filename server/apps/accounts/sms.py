from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.core.mail import EmailMessage

from apps.accounts.errors import SmsNotConfiguredError, SmsUnavailableError


class SmsSender(Protocol):
    def send(self, phone_number: str, text: str) -> None:
        """Send `text` to an E.164 number, or raise `SmsUnavailableError`."""


@dataclass(frozen=True)
class EmailGatewaySmsSender:
    """Sends through an e-mail-to-SMS gateway. `{number}` in `address_template` is the number without its plus sign."""

    address_template: str

    def send(self, phone_number: str, text: str) -> None:
        address = self.address_template.format(number=phone_number.removeprefix("+"))
        try:
            EmailMessage(body=text, to=[address]).send()
        except OSError as error:
            raise SmsUnavailableError(f"The SMTP server failed with {type(error).__name__}.") from error


def is_sms_configured() -> bool:
    return bool(settings.SMS_GATEWAY_ADDRESS)


def ensure_sms_is_configured() -> None:
    if not is_sms_configured():
        raise SmsNotConfiguredError("SMS_GATEWAY_ADDRESS is not set.")


def get_sms_sender() -> SmsSender:
    ensure_sms_is_configured()
    return EmailGatewaySmsSender(settings.SMS_GATEWAY_ADDRESS)
