from uuid import uuid4

import pytest

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


@pytest.mark.parametrize("prefix", ["f", "a", "u"])
async def test_link_page_opens_the_app_whether_or_not_the_record_exists(anonymous_client, prefix):
    path = f"{prefix}/{uuid4()}"

    response = await anonymous_client.get(f"/{path}")

    assert response.status_code == 200
    assert f'href="framewalk://{path}">Open in Framewalk' in response.text


@pytest.mark.parametrize("suffix", ["/", ".", ").", "!", "%20see%20you", "。", "?fbclid=1"])
async def test_text_after_the_id_is_ignored(anonymous_client, suffix):
    path = f"f/{uuid4()}"

    response = await anonymous_client.get(f"/{path}{suffix}")

    assert f'href="framewalk://{path}"' in response.text


@pytest.mark.parametrize(
    "url", ["/f/5b0f6f0e-3c55", "/a/", "/u/maya", "/f/%00", "/f", "/", "/auth/magic"]
)
async def test_broken_link_gets_the_not_found_page(anonymous_client, url):
    response = await anonymous_client.get(url, headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "This link leads nowhere" in response.text
