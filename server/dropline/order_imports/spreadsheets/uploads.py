import asyncio
from concurrent.futures import ThreadPoolExecutor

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

# One file at a time, since the cells of a 10 MB file can take hundreds of megabytes.
csv_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="csv-reader")


async def read_upload(uow: UnitOfWork, caller: Caller, upload: CsvUpload) -> OrderFile:
    try:
        mapping = MAPPING_ADAPTER.validate_json(upload.mapping) if upload.mapping else None
    except ValidationError as error:
        message = f"mapping is not a JSON object of field and index: {error.errors()[0]['msg']}"
        raise InvalidInputError.for_field("mapping", "invalid_mapping", message) from error
    # Returns the connection to the pool, since a large file takes seconds to parse.
    await uow.commit()

    def read_file() -> OrderFile:
        return read_order_file(
            upload.file.file.read(MAX_FILE_BYTES + 1),
            caller.partner,
            mapping=mapping,
            date_order=upload.date_order,
            decimal_mark=upload.decimal_mark,
        )

    return await asyncio.get_running_loop().run_in_executor(csv_executor, read_file)
