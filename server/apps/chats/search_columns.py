"""The denormalized columns of a message that message search scans."""

from django.db import models

from apps.common.search_text import normalize_search_text


class SearchColumns(models.Model):
    search_text = models.TextField(blank=True)

    class Meta:
        abstract = True

    def set_search_columns(self, *, text: str, file_name: str) -> None:
        self.search_text = normalize_search_text(f"{text}\n{file_name}".strip())


SEARCH_INDEXES: list[models.Index] = []
