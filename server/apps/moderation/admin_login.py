from datetime import timedelta
from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError

from apps.common.errors import RateLimitedError
from apps.common.rate_limits import RateLimit, get_client_ip_address

LOGINS_PER_IP_ADDRESS = RateLimit("admin_logins_per_ip_address", max_count=20, window=timedelta(hours=1))


class RateLimitedLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        try:
            LOGINS_PER_IP_ADDRESS.consume(get_client_ip_address(self.request))
        except RateLimitedError as error:
            raise ValidationError("Too many attempts. Try again in an hour.", code="rate_limited") from error
        return super().clean()
