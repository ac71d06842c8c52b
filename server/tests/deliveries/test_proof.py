import asyncio
import io
import threading

import pytest
from PIL import ExifTags, Image

from tests.support.database import record_connection_counts
from tests.support.problems import get_status_and_code


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_sideways_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Test Camera"
    return encode_image(Image.new("RGB", (40, 20)), exif=exif, comment="private")


@pytest.fixture
async def delivery(business):
    return await business.create_delivery("in_transit")


@pytest.fixture
def upload_photo(business, delivery):
    async def upload(content):
        path = f"/deliveries/{delivery['id']}/proof-photo"
        return await business.dispatcher.post(path, files={"file": ("photo.jpg", content)})

    return upload


@pytest.fixture
async def stored_photo(business, upload_photo):
    url = (await upload_photo(create_sideways_photo())).json()["proofPhotoUrl"]
    return Image.open(io.BytesIO((await business.viewer.get(url)).content))


async def test_photo_replaces_the_recipient_name(business, delivery, upload_photo):
    await upload_photo(encode_image(Image.new("RGBA", (20, 20)), "PNG"))

    response = await business.post_status(delivery, "delivered", recipientName=None)

    assert response.json()["status"] == "delivered"


async def test_photo_is_stored_upright(stored_photo):
    assert stored_photo.size == (20, 40)


async def test_photo_is_stored_without_metadata(stored_photo):
    assert not {"exif", "comment"} & stored_photo.info.keys()


async def test_photo_is_not_served_to_another_partner(other_business, upload_photo):
    url = (await upload_photo(create_sideways_photo())).json()["proofPhotoUrl"]

    assert (await other_business.owner.get(url)).status_code == 404


@pytest.mark.parametrize("content", [b"", b"<html></html>", create_sideways_photo()[:-40]])
async def test_file_that_is_no_complete_image_is_refused(upload_photo, content):
    assert get_status_and_code(await upload_photo(content)) == (422, "invalid_photo")


@pytest.mark.parametrize("megabyte_count", [15.5, 40])
async def test_photo_above_15_mb_is_refused(upload_photo, megabyte_count):
    response = await upload_photo(bytes(int(megabyte_count * 1024 * 1024)))

    assert response.status_code == 413
    assert "15 MB" in response.json()["detail"]


async def test_photo_above_50_megapixels_is_refused(upload_photo):
    response = await upload_photo(encode_image(Image.new("1", (8000, 7000)), "PNG"))

    assert response.status_code == 413
    assert "50 megapixels" in response.json()["detail"]


async def test_no_connection_is_held_while_a_photo_is_encoded(runtime, upload_photo, monkeypatch):
    connection_counts = record_connection_counts(runtime, monkeypatch, Image, "open")

    await upload_photo(create_sideways_photo())

    assert connection_counts == [0]


async def test_concurrent_photos_are_decoded_by_one_thread(upload_photo, monkeypatch):
    photo = encode_image(Image.new("RGB", (2000, 2000)), "PNG")
    open_image, thread_ids = Image.open, set()

    def record_thread_and_open(*arguments, **options):
        thread_ids.add(threading.get_ident())
        return open_image(*arguments, **options)

    monkeypatch.setattr(Image, "open", record_thread_and_open)

    await asyncio.gather(*(upload_photo(photo) for _ in range(3)))

    assert len(thread_ids) == 1
