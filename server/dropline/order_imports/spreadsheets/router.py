from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response

from dropline.auth.dependencies import ImportManager
from dropline.core.csv_export import BYTE_ORDER_MARK, CSV_RESPONSES, format_csv_rows
from dropline.core.dependencies import Uow
from dropline.order_imports.spreadsheets import previews, service
from dropline.order_imports.spreadsheets.columns import TEMPLATE_HEADER
from dropline.order_imports.spreadsheets.schemas import CsvImportResponse, CsvPreview, CsvUpload

router = APIRouter(prefix="/order-imports/csv", tags=["Order imports"])

UploadForm = Annotated[CsvUpload, Form(media_type="multipart/form-data")]


@router.post("", status_code=201)
async def import_csv(uow: Uow, caller: ImportManager, upload: UploadForm) -> CsvImportResponse:
    """Import a file of up to 5,000 orders. Orders that are already known are left alone."""
    csv_import = await service.import_upload(uow, caller, upload)
    return await service.get_progress(uow, caller, csv_import.id)


@router.post("/preview")
async def preview_csv(uow: Uow, caller: ImportManager, upload: UploadForm) -> CsvPreview:
    """Return the columns and the result of each row, without importing anything."""
    return await previews.preview_upload(uow, caller, upload)


@router.get("/template", response_class=Response, responses=CSV_RESPONSES)
async def get_csv_template(caller: ImportManager) -> Response:
    return Response(
        BYTE_ORDER_MARK + format_csv_rows([TEMPLATE_HEADER]),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="dropline-orders.csv"'},
    )


@router.get("/{import_id}")
async def get_csv_import(uow: Uow, caller: ImportManager, import_id: UUID) -> CsvImportResponse:
    """Return the progress of an import."""
    return await service.get_progress(uow, caller, import_id)
