import json

import pytest

from framewalk.importer.readers import ImportFileError, read_rows
from framewalk.importer.schemas import ImportRow

HEADER = "title,category,lat,lng,cover,credit"
ROW = "Café Brasileira,food,38.7107,-9.1421,cafe.jpg,Ana"
EXPECTED_ROW = ImportRow(
    title="Café Brasileira",
    category="food",
    lat=38.7107,
    lng=-9.1421,
    cover="cafe.jpg",
    credit="Ana",
)
CSV_VARIANTS = {
    "clean": f"{HEADER}\n{ROW}\n",
    "bom_and_crlf": f"\ufeff{HEADER}\r\n{ROW}\r\n",
    "tabs": f"{HEADER}\n{ROW}".replace(",", "\t"),
    "semicolons_and_decimal_commas": (
        "title;category;lat;lng;cover;credit\nCafé Brasileira;food;38,7107;-9,1421;cafe.jpg;Ana"
    ),
    "header_case_and_aliases": f"Name,CATEGORY,Latitude,Longitude,Photo,Credit\n{ROW}",
    "empty_rows": f"\n{HEADER}\n,,,,,\n{ROW}\n\n , ,,,,\n",
    "title_above_the_header": f"Lisbon; first draft\n{HEADER}\n{ROW}",
    "spaces_around_values": f"{HEADER}\n{ROW}".replace(",", " , "),
    "non_breaking_space": f"{HEADER}\n{ROW}".replace(" ", "\u00a0"),
    "unknown_column": f"notes,{HEADER}\nto check,{ROW}",
    "capitalised_category": f"{HEADER}\n{ROW.replace('food', 'Food')}",
    "decomposed_accents": f"{HEADER}\n{ROW}".replace("é", "e\u0301"),
}
FEATURE = {
    "type": "Feature",
    "geometry": {"type": "Point", "coordinates": [-9.1421, 38.7107, 40]},
    "properties": {
        "Name": "Café Brasileira",
        "category": "food",
        "cover": "cafe.jpg",
        "credit": "Ana",
    },
}


@pytest.fixture
def read_text(tmp_path):
    def read(text, *, file_name="city.csv", saved_encoding="utf-8", encoding="utf-8-sig"):
        path = tmp_path / file_name
        path.write_bytes(text.encode(saved_encoding))
        return read_rows(path, encoding)

    return read


def parse_rows(rows):
    return [ImportRow.model_validate(row.values) for row in rows]


def build_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


@pytest.mark.parametrize("text", CSV_VARIANTS.values(), ids=CSV_VARIANTS)
def test_csv_variant_gives_the_same_row(read_text, text):
    assert parse_rows(read_text(text)) == [EXPECTED_ROW]


def test_geojson_gives_the_same_row(read_text):
    rows = read_text(build_geojson(FEATURE), file_name="city.GeoJSON")

    assert parse_rows(rows) == [EXPECTED_ROW]


def test_other_encoding_is_read_when_it_is_named(read_text):
    rows = read_text(CSV_VARIANTS["clean"], saved_encoding="cp1252", encoding="cp1252")

    assert parse_rows(rows) == [EXPECTED_ROW]


def test_other_encoding_is_refused_when_it_is_not_named(read_text):
    with pytest.raises(ImportFileError, match="--encoding"):
        read_text(CSV_VARIANTS["clean"], saved_encoding="cp1252")


def test_location_counts_empty_lines_and_line_breaks_in_cells(read_text):
    rows = read_text(f'{HEADER},description\n\n{ROW},"one\ntwo"\n{ROW},three')

    assert [row.location for row in rows] == ["line 3", "line 5"]


def test_unquoted_decimal_commas_fail_the_row(read_text):
    [row] = read_text(f"{HEADER}\nCafé Brasileira,food,38,7107,-9,1421,cafe.jpg,Ana")

    assert "more cells than the header" in row.error


def test_unclosed_quote_is_refused(read_text):
    with pytest.raises(ImportFileError, match="line 2: check the quotes"):
        read_text(f'{HEADER},description\n{ROW},"unclosed\n{ROW},next')


def test_missing_column_is_refused(read_text):
    with pytest.raises(ImportFileError, match="title, lat, lng, cover, credit"):
        read_text("title,lat,lng\nCafé,1,2")


def test_two_columns_for_one_field_are_refused(read_text):
    with pytest.raises(ImportFileError, match="more than one column holds title"):
        read_text(f"name,{HEADER}\nA Brasileira,{ROW}")


def test_feature_that_is_not_a_point_fails_its_row(read_text):
    line = FEATURE | {"geometry": {"type": "LineString", "coordinates": [[0, 0], [1, 1]]}}

    rows = read_text(build_geojson(line, FEATURE), file_name="city.geojson")

    assert [row.error for row in rows] == ["is not a Point feature with properties", None]


@pytest.mark.parametrize("text", ["{", "[]", '{"type": "Point"}'])
def test_json_that_is_not_a_feature_collection_is_refused(read_text, text):
    with pytest.raises(ImportFileError):
        read_text(text, file_name="city.geojson")
