import pytest

from framewalk.text import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Château", "chateau"),
        ("St Peter’s", "st peter's"),
        ("  Łódź   Kaliska ", "lodz kaliska"),
        ("İstanbul", "istanbul"),
        ("Straße", "strasse"),
        ("ΑΘΉΝΑ", "αθηνα"),
        ("서울", "서울"),
        ("ＴＯＫＹＯ東京", "tokyo東京"),
    ],
)
def test_normalizes_search_text(text, expected):
    assert normalize_search_text(text) == expected
