import unicodedata

# Apostrophe variants, and the letters that Unicode does not decompose into a base and an accent.
_CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("’‘ʼʻ`´′", "'")
    | {"æ": "ae", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "ł": "l", "œ": "oe", "ø": "o", "þ": "th"}
)


def normalize_search_text(text: str) -> str:
    """Return `text` without differences of case, accent, apostrophe style or spacing."""
    replaced = text.casefold().translate(_CHARACTER_REPLACEMENTS)
    decomposed = unicodedata.normalize("NFKD", replaced).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(unicodedata.normalize("NFC", unaccented).split())
