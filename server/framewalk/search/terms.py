import unicodedata

TRIGRAM_LENGTH = 3
SENTENCE_PUNCTUATION = ',.;:!?()"“”«»、。'


def split_terms(query: str) -> list[str]:
    """Return the substrings that a match contains in any order.

    A fragment stays joined to its neighbour, with which it forms trigrams for the index.
    """
    terms: list[str] = []
    for word in query.split():
        if terms and (_is_fragment(word) or _is_fragment(terms[-1])):
            terms[-1] += f" {word}"
        else:
            terms.append(word)
    return [_strip_punctuation(term) for term in terms]


def _strip_punctuation(term: str) -> str:
    """Return `term` without surrounding punctuation, unless only a fragment would remain."""
    stripped_term = term.strip(SENTENCE_PUNCTUATION + " ")
    return term if not stripped_term or _is_fragment(stripped_term) else stripped_term


def _is_fragment(word: str) -> bool:
    """One or two letters occur in too many rows. As many CJK characters are a whole word."""
    return len(word) < TRIGRAM_LENGTH and unicodedata.east_asian_width(word[0]) != "W"


def build_trigram_query(terms: list[str]) -> str:
    """Return the text of a tsquery that `extract_trigrams` of every match satisfies."""
    operands = []
    for term in terms:
        if len(term) < TRIGRAM_LENGTH:
            operands.append(f"{_quote_lexeme(term)}:*")
        for start in range(len(term) - TRIGRAM_LENGTH + 1):
            operands.append(_quote_lexeme(term[start : start + TRIGRAM_LENGTH]))
    return " & ".join(operands)


def _quote_lexeme(lexeme: str) -> str:
    escaped_lexeme = lexeme.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped_lexeme}'"
