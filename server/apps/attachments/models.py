from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.common.models import UuidModel

MAX_FILE_SIZE_BYTES = 26_214_400
MAX_FILE_NAME_LENGTH = 255


class PdfProblem(models.TextChoices):
    NOT_PDF = "not_pdf"
    DAMAGED = "damaged"
    PASSWORD_REQUIRED = "password_required"
    DYNAMIC_FORM = "dynamic_form"
    TOO_MANY_PAGES = "too_many_pages"


class Attachment(UuidModel):
    """An immutable stored file. Other models refer to it with on_delete=PROTECT."""

    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="attachments")
    client_key = models.UUIDField()
    file_name = models.CharField(max_length=MAX_FILE_NAME_LENGTH)
    mime_type = models.CharField(max_length=255)
    size_bytes = models.PositiveIntegerField()
    sha256 = models.CharField(max_length=64, db_index=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    # Empty exactly when the content is a PDF that can be previewed and signed.
    pdf_problem = models.CharField(max_length=20, choices=PdfProblem, blank=True, default=PdfProblem.NOT_PDF)
    # [width, height] of each page in points, as displayed.
    page_sizes = models.JSONField(default=list)

    # Pixel dimensions, set for photos only.
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["owner", "client_key"], name="unique_attachment_client_key")]

    @property
    def storage_directory(self) -> str:
        """The directory of the file and of everything derived from it."""
        return f"attachments/{self.id}"

    @property
    def storage_key(self) -> str:
        return f"{self.storage_directory}/content"

    @property
    def thumbnail_storage_key(self) -> str:
        return f"{self.storage_directory}/thumbnail"

    @property
    def page_count(self) -> int | None:
        return len(self.page_sizes) or None
