"""The operators' site. Reports are the only members' data that it registers, and no field is editable."""

from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBadRequest, StreamingHttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.urls import URLPattern, path
from django.views.decorators.http import require_POST

from apps.attachments.storage import open_verified_copy
from apps.attachments.transfers import create_file_response
from apps.common.errors import InvalidTransitionError
from apps.market.models import Listing
from apps.moderation.admin_login import RateLimitedLoginForm
from apps.moderation.models import Report, ReportFile, ReportResolution
from apps.moderation.services.reports import close_report, get_allowed_resolutions
from apps.moderation.services.sanctions import lift_suspension, restore_listing

if TYPE_CHECKING:
    BaseReportAdmin = admin.ModelAdmin[Report]
else:
    BaseReportAdmin = admin.ModelAdmin

admin.site.site_header = admin.site.site_title = "Handsel moderation"
admin.site.site_url = None
admin.site.login_form = RateLimitedLoginForm

RESOLUTION_BUTTON_LABELS = {
    ReportResolution.DISMISSED: "Dismiss",
    ReportResolution.LISTING_HIDDEN: "Hide the listing",
    ReportResolution.ACCOUNT_SUSPENDED: "Suspend the account",
}


@admin.register(Report)
class ReportAdmin(BaseReportAdmin):
    list_display = ["__str__", "reason", "get_account_name", "created_at", "get_status"]
    list_filter = ["resolution", "target_type", "reason"]
    list_select_related = ["reported_user"]
    # Open reports come first, the oldest on top.
    ordering = ["-closed_at", "created_at"]
    search_fields = ["reported_user__identifiers__value__iexact"]
    search_help_text = "The full e-mail address of a reported account."
    actions = ["dismiss_reports", "lift_suspensions", "restore_listings"]
    fields = ["get_status", "reason", "details", "created_at", "get_account_name", "get_account_history"]
    change_form_template = "admin/moderation/report_review.html"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Report | None = None) -> bool:
        return False

    def has_resolve_permission(self, request: HttpRequest) -> bool:
        return super().has_change_permission(request)

    @admin.display(description="Status")
    def get_status(self, report: Report) -> str:
        return report.get_resolution_display() if report.closed_at else "Open"

    @admin.display(description="Reported account")
    def get_account_name(self, report: Report) -> str:
        user = report.reported_user
        if user.is_deleted:
            return "Deleted user"
        return f"{user.display_name} (suspended)" if user.suspended_at else user.display_name

    @admin.display(description="Reports about this account")
    def get_account_history(self, report: Report) -> str:
        reports = report.reported_user.received_reports
        return f"{reports.count()} in all, {reports.filter(closed_at=None).count()} open"

    def render_change_form(self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any) -> Any:
        report = context["original"]
        resolutions = get_allowed_resolutions(report) if self.has_resolve_permission(request) else []
        context["resolution_buttons"] = [(value, RESOLUTION_BUTTON_LABELS[value]) for value in resolutions]
        context["report_files"] = report.files.select_related("attachment")
        return super().render_change_form(request, context, *args, **kwargs)

    def get_urls(self) -> list[URLPattern]:
        protect_view = self.admin_site.admin_view
        return [
            path("<uuid:report_id>/close/", protect_view(require_POST(self.submit_resolution)), name="close_report"),
            path("files/<uuid:file_id>/", protect_view(self.download_file), name="download_report_file"),
            *super().get_urls(),
        ]

    def download_file(self, request: HttpRequest, file_id: UUID) -> StreamingHttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        attachment = get_object_or_404(ReportFile, id=file_id).attachment
        return create_file_response(
            open_verified_copy(attachment), mime_type=attachment.mime_type, file_name=attachment.file_name
        )

    def submit_resolution(self, request: HttpRequest, report_id: UUID) -> HttpResponse:
        if not self.has_resolve_permission(request):
            raise PermissionDenied
        if request.POST.get("resolution") not in ReportResolution.values:
            return HttpResponseBadRequest(f"Expected resolution to be one of {ReportResolution.values}.")
        report = get_object_or_404(Report, id=report_id)
        self.resolve_report(request, report, ReportResolution(request.POST["resolution"]))
        return redirect("admin:moderation_report_changelist")

    def resolve_report(self, request: HttpRequest, report: Report, resolution: ReportResolution) -> None:
        try:
            close_report(report_id=report.id, resolution=resolution)
        except InvalidTransitionError:
            self.message_user(request, f"{report} is already closed, or can’t be closed that way.", messages.ERROR)
        else:
            self.record_decision(request, report, resolution.label)

    def record_decision(self, request: HttpRequest, report: Report, decision: str) -> None:
        self.log_change(request, report, decision)
        self.message_user(request, f"{report}: {decision}.", messages.SUCCESS)

    @admin.action(description="Dismiss the selected reports", permissions=["resolve"])
    def dismiss_reports(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        for report in reports:
            self.resolve_report(request, report, ReportResolution.DISMISSED)

    @admin.action(description="Lift the suspension of the reported accounts", permissions=["resolve"])
    def lift_suspensions(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        for report in reports.filter(reported_user__suspended_at__isnull=False):
            lift_suspension(user=report.reported_user)
            self.record_decision(request, report, "Suspension lifted")

    @admin.action(description="Show the reported listings again", permissions=["resolve"])
    def restore_listings(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        for report in reports.filter(target_id__in=Listing.objects.exclude(hidden_at=None).values("id")):
            restore_listing(listing_id=report.target_id)
            self.record_decision(request, report, "Listing restored")
