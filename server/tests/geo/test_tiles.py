import io
import sqlite3
from contextlib import closing

import pytest
from PIL import Image

RED, BLUE = (255, 0, 0), (0, 0, 255)


@pytest.fixture
def tiles_path(tmp_path, settings, monkeypatch):
    """An MBTiles file whose one tile, 2/1/0, is red with a blue south-east quarter."""
    image = Image.new("RGB", (512, 512), RED)
    image.paste(BLUE, (256, 256, 512, 512))
    tile_data = io.BytesIO()
    image.save(tile_data, "PNG")
    path = tmp_path / "city #1.mbtiles"
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name, value)")
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.executemany(
            "INSERT INTO metadata VALUES (?, ?)",
            [("attribution", '<a href="#">&copy; Test maps</a>'), ("center", "-56.17,-34.908,15")],
        )
        connection.execute("INSERT INTO tiles VALUES (2, 1, 3, ?)", [tile_data.getvalue()])
    monkeypatch.setattr(settings, "tiles_path", path)
    return path


async def get_tile_image(client, path):
    response = (await client.get(f"/geo/tiles/{path}")).raise_for_status()
    assert response.headers["content-type"] == "image/png"
    return Image.open(io.BytesIO(response.content))


@pytest.mark.usefixtures("tiles_path")
async def test_tile_is_public_and_counts_rows_from_the_north(anonymous_client):
    image = await get_tile_image(anonymous_client, "2/1/0")

    assert (image.getpixel((100, 100)), image.getpixel((400, 400))) == (RED, BLUE)


@pytest.mark.usefixtures("tiles_path")
@pytest.mark.parametrize(("path", "expected_color"), [("3/2/0", RED), ("3/3/1", BLUE)])
async def test_missing_zoom_is_enlarged_from_a_lower_one(anonymous_client, path, expected_color):
    image = await get_tile_image(anonymous_client, path)

    assert (image.size, image.getpixel((400, 400))) == ((512, 512), expected_color)


@pytest.mark.usefixtures("tiles_path")
async def test_tile_outside_the_coverage_is_empty(anonymous_client):
    assert (await anonymous_client.get("/geo/tiles/2/0/0")).status_code == 204


@pytest.mark.usefixtures("tiles_path")
async def test_map_describes_the_tile_file(business):
    assert (await business.viewer.get("/geo/map")).json() == {
        "tileUrlTemplate": "/geo/tiles/{z}/{x}/{y}",
        "attribution": "© Test maps",
        "minZoom": 2,
        "maxZoom": 19,
        "tileSize": 512,
        "center": {"lat": -34.908, "lng": -56.17},
    }


@pytest.mark.usefixtures("tiles_path")
async def test_map_opens_in_the_partners_time_zone_when_the_tiles_are_abroad(business, runtime):
    async with runtime.begin() as uow:
        partner = await uow.session.merge(business.partner)
        partner.country, partner.time_zone = "US", "America/Chicago"

    center = (await business.viewer.get("/geo/map")).json()["center"]

    assert (center["lat"], center["lng"]) == pytest.approx((41.85, -87.65), abs=0.1)


async def test_map_prefers_the_operators_tile_server(business, settings, monkeypatch):
    monkeypatch.setattr(settings, "tile_url_template", "https://tiles.example.com/{z}/{x}/{y}.png")

    config = (await business.viewer.get("/geo/map")).json()

    assert config["tileUrlTemplate"] == "https://tiles.example.com/{z}/{x}/{y}.png"


async def test_map_without_tiles_has_no_template(business, settings, monkeypatch):
    monkeypatch.setattr(settings, "tiles_path", None)

    assert (await business.viewer.get("/geo/map")).json()["tileUrlTemplate"] is None
