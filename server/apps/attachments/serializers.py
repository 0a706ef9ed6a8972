import re
from typing import Any

from rest_framework import serializers

from apps.attachments.models import MAX_FILE_NAME_LENGTH, PdfProblem
from apps.common.serializers import CamelCaseSerializer, SingleLineField

# Path separators, control characters, and the bidirectional overrides that can disguise an extension.
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r"[/\\\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")


class FileNameField(SingleLineField):
    def to_internal_value(self, data: Any) -> str:
        return UNSAFE_FILE_NAME_CHARACTERS.sub("_", super().to_internal_value(data))


class UploadQuerySerializer(CamelCaseSerializer):
    file_name = FileNameField(max_length=MAX_FILE_NAME_LENGTH)


class AttachmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    mime_type = serializers.CharField()
    size_bytes = serializers.IntegerField()
    sha256 = serializers.CharField()
    page_count = serializers.IntegerField(allow_null=True)
    pdf_problem = serializers.ChoiceField(PdfProblem.choices, allow_blank=True)
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)


class AvatarSerializer(CamelCaseSerializer):
    attachment_id = serializers.UUIDField(allow_null=True)


class PageSizeSerializer(CamelCaseSerializer):
    width = serializers.FloatField()
    height = serializers.FloatField()


class PdfPreviewSerializer(CamelCaseSerializer):
    pages_path = serializers.CharField(help_text="Append /<page number>/image or /<page number>/text.")
    page_sizes = PageSizeSerializer(many=True)
