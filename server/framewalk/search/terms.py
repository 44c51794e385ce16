TRIGRAM_LENGTH = 3


def split_terms(query: str) -> list[str]:
    """Return the substrings that a match contains in any order.

    A word too short to have a trigram stays joined to its neighbour, where the index can use it.
    """
    terms: list[str] = []
    for word in query.split():
        if terms and min(len(word), len(terms[-1])) < TRIGRAM_LENGTH:
            terms[-1] += f" {word}"
        else:
            terms.append(word)
    return terms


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
