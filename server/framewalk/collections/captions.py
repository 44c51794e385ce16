"""Text that a collection's web page and its poster share."""

import unicodedata

from framewalk.collections.schemas import CollectionDetail


def format_photo_count(photo_count: int) -> str:
    return "1 photo" if photo_count == 1 else f"{photo_count} photos"


def list_place_labels(collection: CollectionDetail) -> list[str]:
    """Return the distinct place labels in photo order."""
    return list(dict.fromkeys(item.place_label for item in collection.items if item.place_label))


def needs_full_stop(title: str) -> bool:
    """Headings end in an accent-coloured full stop, unless they end in punctuation."""
    return not unicodedata.category(title[-1]).startswith("P")
