"""The public pages that the app stores require."""

from http import HTTPStatus
from typing import Literal

from django.forms import Form
from django.http import HttpRequest, HttpResponse
from django.utils.translation import get_language_from_request
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_http_methods, require_safe

from apps.common.errors import ApiError
from apps.common.public_pages import render_public_page
from apps.common.rate_limits import get_client_ip_address
from apps.privacy.forms import DeletionConfirmationForm, DeletionRequestForm
from apps.privacy.services.deletion_codes import confirm_page_deletion, send_page_deletion_code


@require_safe
def show_text_page(request: HttpRequest, template_name: str) -> HttpResponse:
    return render_public_page(request, template_name=template_name, context={})


def render_deletion_step(
    request: HttpRequest, step: Literal["email", "code", "done"], form: Form, error: ApiError | None = None
) -> HttpResponse:
    form_status = HTTPStatus.BAD_REQUEST if form.errors else HTTPStatus.OK
    return render_public_page(
        request,
        template_name="delete_account",
        context={"step": step, "form": form, "error": error},
        status=error.status if error else form_status,
    )


def submit_email_step(request: HttpRequest) -> HttpResponse:
    form = DeletionRequestForm(request.POST)
    if not form.is_valid():
        return render_deletion_step(request, "email", form)

    email = form.cleaned_data["email"]
    try:
        challenge_id = send_page_deletion_code(
            email=email, language=get_language_from_request(request), ip_address=get_client_ip_address(request)
        )
    except ApiError as error:
        return render_deletion_step(request, "email", form, error)
    code_form = DeletionConfirmationForm(initial={"email": email, "challenge_id": challenge_id})
    return render_deletion_step(request, "code", code_form)


def submit_code_step(request: HttpRequest) -> HttpResponse:
    form = DeletionConfirmationForm(request.POST)
    if not form.is_valid():
        return render_deletion_step(request, "code", form)

    try:
        confirm_page_deletion(**form.cleaned_data)
    except ApiError as error:
        return render_deletion_step(request, "code", form, error)
    return render_deletion_step(request, "done", form)


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def handle_deletion_page(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render_deletion_step(request, "email", DeletionRequestForm())
    return submit_code_step(request) if "challenge_id" in request.POST else submit_email_step(request)
