import re

IDENTIFIER_TERMINATOR = re.compile(r"[^A-Za-z0-9_-]")


def extract_identifier(link_path: str) -> str:
    """Return the leading id or slug. Chat apps often include the punctuation after a link."""
    return IDENTIFIER_TERMINATOR.split(link_path, maxsplit=1)[0]
