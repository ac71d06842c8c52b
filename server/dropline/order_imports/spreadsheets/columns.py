"""The fields that a column can fill, and the column names that are recognized for each."""

import re
import unicodedata
from collections.abc import Sequence
from enum import StrEnum


class CsvField(StrEnum):
    REFERENCE = "reference"
    CUSTOMER_NAME = "customerName"
    CUSTOMER_LAST_NAME = "customerLastName"
    CUSTOMER_PHONE = "customerPhone"
    DROP_ADDRESS = "dropAddress"
    DROP_NUMBER = "dropNumber"
    DROP_UNIT = "dropUnit"
    DROP_CITY = "dropCity"
    DROP_LAT = "dropLat"
    DROP_LNG = "dropLng"
    ITEMS_NOTE = "itemsNote"
    INSTRUCTIONS = "instructions"
    SIZE = "size"
    COD_AMOUNT = "codAmount"
    CURRENCY = "currency"
    SCHEDULED_AT = "scheduledAt"
    SCHEDULED_TIME = "scheduledTime"
    WINDOW_END = "windowEnd"
    MODE = "mode"
    STATUS = "status"


ColumnMapping = dict[CsvField, int]

REQUIRED_FIELDS = (CsvField.CUSTOMER_NAME, CsvField.CUSTOMER_PHONE, CsvField.DROP_ADDRESS)
TEMPLATE_HEADER = (
    "Order number (optional)",
    "Customer name",
    "Phone",
    "Address",
    "Apartment (optional)",
    "City (optional)",
    "Items (optional)",
    "Size (S, M or L)",
    "Cash to collect (optional)",
    "Scheduled for (like 2027-03-25 14:30)",
)

# Besides the field's own name, in order of preference. They cover the template, the analytics
# export, Onfleet, and the plain words of English, Spanish, Portuguese, French and German.
COLUMN_NAMES = {
    CsvField.REFERENCE: "order number, order no, order id, order, ref, referencia, pedido",
    CsvField.CUSTOMER_NAME: (
        "customer, recipient name, recipient, full name, name, first name, client, cliente,"
        " nombre, nome, nom, kunde"
    ),
    CsvField.CUSTOMER_LAST_NAME: "last name, surname, apellido, sobrenome, nachname",
    CsvField.CUSTOMER_PHONE: (
        "recipient phone, phone, phone number, mobile, telephone, tel, telefono, telefone,"
        " telefon, celular"
    ),
    CsvField.DROP_ADDRESS: (
        "drop-off address, drop-off, delivery address, shipping address, address,"
        " address line 1, address 1, street address, street, direccion, calle, endereco, adresse"
    ),
    CsvField.DROP_NUMBER: "house number, street number, numero de puerta, hausnummer",
    CsvField.DROP_UNIT: "address line 2, address 2, apartment, apt, unit, apartamento, apto",
    CsvField.DROP_CITY: "city, city/town, town, ciudad, cidade, ville, stadt",
    CsvField.DROP_LAT: "drop-off latitude, drop latitude, latitude, lat, latitud",
    CsvField.DROP_LNG: "drop-off longitude, drop longitude, longitude, lng, lon, long, longitud",
    CsvField.ITEMS_NOTE: "items, task details, products, productos, articulos, itens, artikel",
    CsvField.INSTRUCTIONS: "recipient notes, notes, note, comments, notas, observaciones",
    CsvField.SIZE: "parcel size, tamano",
    CsvField.COD_AMOUNT: (
        "cash to collect, cash on delivery, cash amount, cod, cash, amount to collect, efectivo,"
        " a cobrar, nachnahme"
    ),
    CsvField.CURRENCY: "moneda, moeda, devise, wahrung",
    CsvField.SCHEDULED_AT: (
        "scheduled for, scheduled, deliver at, delivery date, complete after, fecha de entrega"
    ),
    CsvField.SCHEDULED_TIME: "delivery time, hora de entrega",
    CsvField.WINDOW_END: "complete before, deliver by",
    CsvField.MODE: "delivery mode",
    CsvField.STATUS: "order status",
}


def normalize_column_name(name: str) -> str:
    """Ignore case, accents, punctuation and a remark in brackets, such as "(optional)"."""
    text = unicodedata.normalize("NFKD", re.sub(r"[(\[][^()\[\]]*[)\]]\s*$", "", name))
    return "".join(filter(str.isalnum, text)).casefold()


NORMALIZED_NAMES = {
    field: [normalize_column_name(name) for name in [field, *names.split(",")]]
    for field, names in COLUMN_NAMES.items()
}


def suggest_mapping(header: Sequence[str]) -> ColumnMapping:
    column_names = [normalize_column_name(name) for name in header]
    mapping: ColumnMapping = {}
    for field, names in NORMALIZED_NAMES.items():
        name = next((name for name in names if name in column_names), None)
        if name:
            mapping[field] = column_names.index(name)
    # "Delivery time" holds the date too, unless another column does.
    if CsvField.SCHEDULED_TIME in mapping and CsvField.SCHEDULED_AT not in mapping:
        mapping[CsvField.SCHEDULED_AT] = mapping.pop(CsvField.SCHEDULED_TIME)
    return mapping
