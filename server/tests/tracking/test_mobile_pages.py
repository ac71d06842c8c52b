import re

import pytest


@pytest.fixture(params=["portal", "tracking"])
async def page_response(request, business, anonymous_client):
    if request.param == "portal":
        return await anonymous_client.get("/portal")
    return await anonymous_client.get((await business.create_delivery())["trackingUrl"])


async def test_page_sends_no_referrer_and_is_not_cached(page_response):
    assert page_response.headers["Referrer-Policy"] == "no-referrer"
    assert page_response.headers["Cache-Control"] == "no-store"


async def test_content_security_policy_allows_no_other_host(page_response):
    directives = page_response.headers["Content-Security-Policy"].split("; ")

    sources = {source for directive in directives for source in directive.split()[1:]}

    assert "default-src 'none'" in directives
    assert sources <= {"'none'", "'self'", "blob:"}


async def test_every_linked_file_is_served(page_response, anonymous_client):
    paths = re.findall(r'(?:href|src)="(.+?)"', page_response.text)

    assert {(await anonymous_client.get(path)).status_code for path in paths} == {200}


async def test_operators_tile_server_may_serve_images(
    business, anonymous_client, runtime, monkeypatch
):
    template = "https://tiles.example.com/{z}/{x}/{y}.png"
    monkeypatch.setattr(runtime.settings, "tile_url_template", template)

    response = await anonymous_client.get((await business.create_delivery())["trackingUrl"])

    assert response.headers["Content-Security-Policy"].endswith("img-src 'self' tiles.example.com")


@pytest.mark.parametrize("path", ["missing.js", "..%2Fmain.py", "%00"])
async def test_only_static_files_are_served(anonymous_client, path):
    assert (await anonymous_client.get(f"/static/{path}")).status_code == 404
