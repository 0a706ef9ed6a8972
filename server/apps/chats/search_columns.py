"""The denormalized columns of a message that message search scans. docs/search.md explains the indexes."""

import re

from django.db import models
from django.db.models import Q

from apps.common.search_text import join_search_fields

# A B-tree entry holds at most 2,704 bytes, the other columns included.
MAX_COVERED_TEXT_BYTES = 2000
LINK_PATTERN = re.compile(r"(https?://|(?<![a-z0-9])www\.)\w", re.IGNORECASE)


class SearchColumns(models.Model):
    search_text = models.TextField(blank=True)
    has_long_search_text = models.BooleanField(default=False)
    has_file = models.BooleanField(default=False)
    has_link = models.BooleanField(default=False)

    class Meta:
        abstract = True

    def set_search_columns(self, *, text: str, file_name: str) -> None:
        self.search_text = join_search_fields(text, file_name)
        self.has_long_search_text = len(self.search_text.encode()) > MAX_COVERED_TEXT_BYTES
        self.has_file = bool(file_name)
        self.has_link = bool(LINK_PATTERN.search(text))


SEARCH_INDEXES = [
    # Holds every column that a search filters on or selects, so that the scan never reads the table.
    models.Index(
        name="message_search_covering",
        # With the newest rows first, the sort discards most later matches after one comparison.
        fields=["chat", "-sent_at"],
        include=["id", "sender", "has_file", "has_link", "search_text"],
        condition=Q(has_long_search_text=False),
    ),
    models.Index(name="message_search_long_text", fields=["chat", "sent_at"], condition=Q(has_long_search_text=True)),
]
