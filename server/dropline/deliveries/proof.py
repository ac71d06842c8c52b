"""Proof-of-delivery photos."""

import asyncio
import io
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from fastapi import UploadFile
from PIL import Image, ImageOps

from dropline.auth.caller import Caller
from dropline.core.errors import NotFoundError, PayloadTooLargeError
from dropline.core.middleware import MEGABYTE
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.actions import DeliveryAction, check_action
from dropline.deliveries.changes import save_delivery
from dropline.deliveries.errors import InvalidPhotoError
from dropline.deliveries.events import DeliveryEventType
from dropline.deliveries.models import Delivery
from dropline.deliveries.presentation import to_delivery_data
from dropline.deliveries.queries import lock_delivery

MAX_PHOTO_BYTES = 15 * MEGABYTE
MAX_PHOTO_PIXELS = 50_000_000
STORED_PHOTO_SIZE = (1600, 1600)
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
PIXEL_LIMIT_MESSAGE = "file exceeds the limit of 50 megapixels"

# One photo at a time, since decoding 50 megapixels takes hundreds of megabytes.
photo_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-encoder")


async def attach_proof_photo(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, file: UploadFile
) -> None:
    """Store `file` as the proof of a locked delivery, replacing any earlier photo."""
    check_action(delivery, caller, DeliveryAction.DELIVER)
    if (file.size or 0) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("file exceeds the limit of 15 MB", field="file")

    # Releases the lock and the connection while the photo waits for the executor.
    await uow.commit()
    loop = asyncio.get_running_loop()
    photo = await loop.run_in_executor(photo_executor, _reencode_photo, file.file)
    delivery = await lock_delivery(uow, caller, delivery.id)
    check_action(delivery, caller, DeliveryAction.DELIVER)

    key = f"{delivery.partner_id}/proof-photos/{delivery.id}.jpg"
    await uow.runtime.storage.write_file(key, photo)

    before = to_delivery_data(uow, delivery)
    delivery.proof_photo_key = key
    await save_delivery(
        uow,
        caller,
        delivery,
        DeliveryEventType.UPDATED,
        before=before,
        audit_action="delivery.photo_attached",
    )


async def read_proof_photo(uow: UnitOfWork, delivery: Delivery) -> bytes:
    if delivery.proof_photo_key is None:
        raise NotFoundError(f"Delivery {delivery.id} has no proof photo")
    return await uow.runtime.storage.read_file(delivery.proof_photo_key)


def _reencode_photo(source: BinaryIO) -> bytes:
    """Return an upright JPEG without metadata, which can hold the customer's coordinates."""
    try:
        image = Image.open(source, formats=PHOTO_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise PayloadTooLargeError(PIXEL_LIMIT_MESSAGE, field="file")
        # Decodes a JPEG at a fraction of its size.
        image.draft("RGB", STORED_PHOTO_SIZE)
        image.thumbnail(STORED_PHOTO_SIZE)
        upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(PIXEL_LIMIT_MESSAGE, field="file") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise InvalidPhotoError(message, field="file") from error

    upright_image.info.clear()
    output = io.BytesIO()
    upright_image.save(output, "JPEG", quality=82)
    return output.getvalue()
