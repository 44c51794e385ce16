"""Every search route shares one matcher, which these tests reach through framies."""

from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from framewalk.search import matching
from tests.support.api_client import read_error
from tests.support.social import list_field, list_field_of_all_pages


@pytest.fixture
def create_framies(client):
    async def create(*titles):
        for title in titles:
            await client.create_framie(title=title)

    return create


async def search_titles(client, query):
    return await list_field(client, "/search/framies", "title", q=query)


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Château d’If", "CHATEAU D'IF"),
        ("Cafe Central", "  café  "),
        ("Cafe Central", "central, café."),
        ("Cafe Central", "“Cafe Central”"),
        ("Old St. Paul’s", "st. paul"),
        ("Große Straße", "strasse"),
        ("Pont du Gard", "p"),
        ("Pont du Gard", "ga"),
        ("Pont du Gard", "rd"),
        ("Pont du Gard", "pont du g"),
        ("Pont du Gard", "du gard"),
        ("Pont du Gard", "gard pont"),
        ("夜の東京タワー", "東京"),
        ("京都の金閣寺", "寺"),
        ("京都の金閣寺", "京都 金閣寺"),
        ("北京故宫博物院", "故宫 北京"),
        ("서울 경복궁", "경복"),
        ("서울 경복궁", "경복궁 서울"),
        ("Красная площадь", "ПЛОЩАДЬ"),
        ("Ναός Ακρόπολης", "ακροπολης"),
        ("برج خليفة", "خليفة"),
        ("ताज महल", "महल"),
        ("Best 🍜 in town", "🍜"),
        ("I ❤ Paris", "❤\ufe0f"),
        ("Cafe Central", "\u202aCafe Central\u202c"),
        ("The 100% view", "0%"),
        ("Old back\\slash", "k\\s"),
        ("Fish & chips: 'n' more!", "& chips: 'n'"),
    ],
)
async def test_query_finds_title(client, create_framies, title, query):
    await create_framies(title, "Unused")

    assert await search_titles(client, query) == [title]


@pytest.mark.parametrize("query", ["%", "_", "h%r", "h_rbour", "%%%", "\\", "':*", "\u0301"])
async def test_pattern_characters_are_literal(client, create_framies, query):
    await create_framies("Harbour steps")

    assert await search_titles(client, query) == []


async def test_every_word_must_match(client, create_framies):
    await create_framies("Harbour steps")

    assert await search_titles(client, "harbour lights") == []


async def test_two_letter_word_must_be_adjacent_to_its_neighbour(client, create_framies):
    await create_framies("Pont du Gard", "Old Gard du Nord")

    assert await search_titles(client, "du gard") == ["Pont du Gard"]


async def test_exact_match_precedes_prefix_and_substring_matches(client, create_framies):
    await create_framies("A harbour", "Harbour steps", "Harbour")

    assert await search_titles(client, "harbour") == ["Harbour", "Harbour steps", "A harbour"]


@pytest.mark.parametrize("limit", [1, 2, 3])
async def test_pages_hold_each_result_once(client, create_framies, limit):
    await create_framies(*["Harbour", "Harbour steps", "Old harbour"] * 3)
    url = "/search/framies"

    paginated_ids = await list_field_of_all_pages(client, url, "id", q="harbour", limit=limit)

    assert len(paginated_ids) == 9
    assert paginated_ids == await list_field(client, url, "id", q="harbour")


async def test_matches_beyond_the_scanned_rows_are_found(client, create_framies, monkeypatch):
    monkeypatch.setattr(matching, "SCAN_ROW_COUNT", 2)
    await create_framies(*["Old harbour", "Old mill"] * 4)

    titles = await list_field_of_all_pages(client, "/search/framies", "title", q="harb", limit=1)

    assert titles == ["Old harbour"] * 4


@pytest.mark.parametrize("query", ["", "  ", "x" * 101, "nul\0"])
async def test_invalid_query_is_refused(client, query):
    response = await client.get("/search/framies", params={"q": query})

    assert (response.status_code, set(response.json()["fields"])) == (422, {"q"})


@pytest.mark.parametrize(
    "key",
    ["[]", f'[-1,"a","{uuid4()}"]', f'[0,"\\u0000","{uuid4()}"]'],
    ids=["empty", "negative_tier", "nul"],
)
async def test_malformed_cursor_is_refused(client, key):
    cursor = urlsafe_b64encode(key.encode()).decode()

    response = await client.get("/search/framies", params={"q": "a", "cursor": cursor})

    assert read_error(response) == (422, "invalid_cursor")
