"""Raster tiles from an MBTiles file. These functions block: call them in a thread."""

import io
import sqlite3
from contextlib import closing
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from markupsafe import Markup
from PIL import Image

from dropline.core.geometry import Point
from dropline.core.settings import Settings
from dropline.geo.schemas import TileSource

TILE_URL_TEMPLATE = "/geo/tiles/{z}/{x}/{y}"
DEFAULT_TILE_SIZE = 256
MAX_ZOOM = 19


@dataclass(frozen=True)
class TileSet:
    min_zoom: int
    tile_size: int
    image_format: str
    attribution: str
    center: Point | None

    @property
    def media_type(self) -> str:
        return f"image/{self.image_format.lower()}"


def get_tile_source(settings: Settings) -> TileSource:
    """Describe the operator's tile server if one is set, else the MBTiles file, else no tiles."""
    if settings.tile_url_template or settings.tiles_path is None:
        return TileSource(
            tile_url_template=settings.tile_url_template,
            attribution=settings.tile_attribution,
            min_zoom=0,
            max_zoom=MAX_ZOOM,
            tile_size=DEFAULT_TILE_SIZE,
        )
    tile_set = describe_tile_set(settings.tiles_path)
    return TileSource(
        tile_url_template=TILE_URL_TEMPLATE,
        attribution=tile_set.attribution or settings.tile_attribution,
        min_zoom=tile_set.min_zoom,
        max_zoom=MAX_ZOOM,
        tile_size=tile_set.tile_size,
    )


@cache
def describe_tile_set(path: Path) -> TileSet:
    with closing(_open_database(path)) as connection:
        metadata = dict(connection.execute("SELECT name, value FROM metadata"))
        min_zoom, tile_data = connection.execute(
            "SELECT zoom_level, tile_data FROM tiles ORDER BY zoom_level LIMIT 1"
        ).fetchone()
    if metadata.get("format") == "pbf":
        raise ValueError(f"TILES_PATH {path} holds vector tiles; raster tiles are required")
    center = None
    if "center" in metadata:
        lng, lat, *_ = map(float, metadata["center"].split(","))
        center = Point(lat, lng)
    # MBTiles allows HTML in the attribution, and the app shows plain text.
    attribution = Markup(metadata.get("attribution", "")).striptags()
    image = Image.open(io.BytesIO(tile_data))
    return TileSet(min_zoom, image.width, image.format or "PNG", attribution, center)


def read_tile(path: Path, zoom: int, x: int, y: int) -> bytes | None:
    """Return the tile, or the enlarged part of the nearest lower zoom that covers it."""
    with closing(_open_database(path)) as connection:
        for zoom_delta in range(zoom + 1):
            source_zoom = zoom - zoom_delta
            # MBTiles counts rows from the south.
            tile_row = (1 << source_zoom) - 1 - (y >> zoom_delta)
            row = connection.execute(
                "SELECT tile_data FROM tiles"
                " WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
                (source_zoom, x >> zoom_delta, tile_row),
            ).fetchone()
            if row:
                return _enlarge_tile(row[0], 1 << zoom_delta, x, y) if zoom_delta else bytes(row[0])
    return None


def _enlarge_tile(tile_data: bytes, scale: int, x: int, y: int) -> bytes:
    image = Image.open(io.BytesIO(tile_data))
    side = image.width / scale
    left, top = x % scale * side, y % scale * side
    enlarged = image.convert("RGB").resize(
        image.size, Image.Resampling.BICUBIC, box=(left, top, left + side, top + side)
    )
    output = io.BytesIO()
    enlarged.save(output, image.format, compress_level=1)
    return output.getvalue()


def _open_database(path: Path) -> sqlite3.Connection:
    return sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)
