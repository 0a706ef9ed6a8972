"""Maps matches in normalized text back to the original text, as segments that need no offsets on the client."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, groupby

from apps.common.search_text import normalize_cluster, split_into_clusters

ELLIPSIS = "…"
# Lengths count clusters.
CONTEXT_LENGTH = 24
SNIPPET_LENGTH = 110
MAX_UNCUT_LENGTH = 80
MAX_EXCERPT_COUNT = 3


@dataclass(frozen=True)
class Segment:
    text: str
    is_match: bool


class MatchedText:
    """A text as a list of clusters, and the ranges of cluster indexes at which the terms occur."""

    def __init__(self, text: str, terms: Sequence[str]) -> None:
        clusters = list(split_into_clusters(text))
        normalized_clusters = [normalize_cluster(cluster) for cluster in clusters]
        self.normalized_text = "".join(normalized_clusters)
        self.end_offsets = list(accumulate(map(len, normalized_clusters)))
        self.clusters = [" " if cluster.isspace() else cluster for cluster in clusters]
        self.matches_by_term = [self.find_matches(term) for term in terms]

    def find_matches(self, term: str) -> list[range]:
        matches = []
        offset = self.normalized_text.find(term)
        while offset >= 0:
            last_index = bisect_right(self.end_offsets, offset + len(term) - 1)
            matches.append(range(bisect_right(self.end_offsets, offset), last_index + 1))
            offset = self.normalized_text.find(term, offset + len(term))
        return matches

    def extend_start(self, index: int, length: int) -> int:
        """Move `index` back by about `length`, to the nearest start of a word."""
        target_index = max(0, index - length)
        word_starts = [i for i in range(max(0, index - 2 * length), index + 1) if i == 0 or self.clusters[i - 1] == " "]
        return min(word_starts, key=lambda i: abs(i - target_index), default=target_index)

    def extend_stop(self, index: int, length: int) -> int:
        """Move `index` forward by at most `length`, to the end of a word if that distance holds one."""
        if index + length >= len(self.clusters):
            return len(self.clusters)
        return next((i for i in range(index + length, index - 1, -1) if self.clusters[i] == " "), index + length)

    def choose_excerpts(self) -> list[range]:
        """Cover the first match of each term with its context, then lengthen the last excerpt to fill the snippet."""
        if len(self.clusters) <= MAX_UNCUT_LENGTH:
            return [range(len(self.clusters))]

        first_matches = [matches[0] for matches in self.matches_by_term if matches] or [range(0)]
        excerpts: list[range] = []
        for match in sorted(first_matches, key=lambda match: match.start):
            start, stop = self.extend_start(match.start, CONTEXT_LENGTH), self.extend_stop(match.stop, CONTEXT_LENGTH)
            if excerpts and start <= excerpts[-1].stop + 1:
                excerpts[-1] = range(excerpts[-1].start, max(stop, excerpts[-1].stop))
            elif len(excerpts) < MAX_EXCERPT_COUNT:
                excerpts.append(range(start, stop))

        remaining_length = max(0, SNIPPET_LENGTH - sum(map(len, excerpts)))
        excerpts[-1] = range(excerpts[-1].start, self.extend_stop(excerpts[-1].stop, remaining_length))
        return excerpts

    def build_segments(self, excerpts: Sequence[range]) -> list[Segment]:
        matched_indexes = {index for matches in self.matches_by_term for match in matches for index in match}
        parts: list[tuple[str, bool]] = []
        for excerpt in excerpts:
            if excerpt.start > 0:
                parts.append((f" {ELLIPSIS} " if parts else ELLIPSIS, False))
            parts.extend((self.clusters[index], index in matched_indexes) for index in excerpt)
        if excerpts[-1].stop < len(self.clusters):
            parts.append((ELLIPSIS, False))
        return [
            Segment(text="".join(text for text, _ in group), is_match=is_match)
            for is_match, group in groupby(parts, key=lambda part: part[1])
        ]


def build_snippet(text: str, terms: Sequence[str]) -> list[Segment]:
    """Return the parts of `text` around the terms, or its start if it contains none of them."""
    matched_text = MatchedText(text, terms)
    return matched_text.build_segments(matched_text.choose_excerpts())


def highlight_text(text: str, terms: Sequence[str]) -> list[Segment]:
    """Return the whole of `text`."""
    matched_text = MatchedText(text, terms)
    return matched_text.build_segments([range(len(matched_text.clusters))])
