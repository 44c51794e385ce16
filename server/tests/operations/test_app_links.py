import pytest

from framewalk.settings import Settings


@pytest.fixture
def settings(settings, monkeypatch):
    monkeypatch.setenv("APPLE_APP_ID", "TEAM123456.app.framewalk")
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", "AA:01, BB:02")
    return Settings(**settings.model_dump(exclude_unset=True))


async def test_apple_association_names_the_app_and_its_paths(anonymous_client):
    document = await anonymous_client.get_json("/.well-known/apple-app-site-association")

    [details] = document["applinks"]["details"]
    paths = [component["/"] for component in details["components"]]
    assert details["appIDs"] == ["TEAM123456.app.framewalk"]
    assert paths == ["/c/*", "/f/*", "/a/*", "/u/*", "/auth/magic"]


async def test_android_statement_names_each_certificate(anonymous_client):
    [statement] = await anonymous_client.get_json("/.well-known/assetlinks.json")

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:01", "BB:02"]
