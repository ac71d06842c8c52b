import asyncio

from pydantic import TypeAdapter, ValidationError

from dropline.auth.caller import Caller
from dropline.core.errors import InvalidInputError
from dropline.core.runtime import UnitOfWork
from dropline.order_imports.spreadsheets.columns import ColumnMapping
from dropline.order_imports.spreadsheets.files import (
    MAX_FILE_BYTES,
    OrderFile,
    read_order_file,
)
from dropline.order_imports.spreadsheets.schemas import (
    CsvUpload,
)

MAPPING_ADAPTER = TypeAdapter(ColumnMapping)


async def read_upload(uow: UnitOfWork, caller: Caller, upload: CsvUpload) -> OrderFile:
    try:
        mapping = MAPPING_ADAPTER.validate_json(upload.mapping) if upload.mapping else None
    except ValidationError as error:
        message = f"mapping is not a JSON object of field and index: {error.errors()[0]['msg']}"
        raise InvalidInputError.for_field("mapping", "invalid_mapping", message) from error
    # Returns the connection to the pool, since a large file takes seconds to parse.
    await uow.commit()
    return await asyncio.to_thread(
        read_order_file,
        await upload.file.read(MAX_FILE_BYTES + 1),
        caller.partner,
        mapping=mapping,
        date_order=upload.date_order,
        decimal_mark=upload.decimal_mark,
    )
