"""Invented customers and orders, at real addresses of the demo area."""

import random
from decimal import Decimal
from functools import cache
from itertools import product
from typing import NamedTuple

from dev.settings import DEMO_ADDRESSES_PATH
from dropline.deliveries.models import ParcelSize
from dropline.deliveries.requests import DeliveryCreate
from dropline.geo.candidates import Candidate
from dropline.geo.importing.files import read_address_file
from dropline.locations.models import Location
from dropline.partners.models import DeliveryMode

FIRST_NAMES = ["Lucía", "Andrés", "Valentina", "Martín", "Florencia", "Santiago", "Inés", "Tomás"]
LAST_NAMES = ["Pereira", "Silva", "Sosa", "Costa", "Núñez", "Romero", "Techera", "Ibarra", "Viera"]
ITEM_NOTES = [
    "2 chivitos, 1 fries",
    "Family pizza and fainá",
    "Milanesa with mash, no salt",
    "12 empanadas. Ring twice",
    "Ñoquis for two, 2 flans",
    "",
]


class Customer(NamedTuple):
    name: str
    phone: str
    address: Candidate


@cache
def list_customers() -> list[Customer]:
    addresses = [item for item in read_address_file(DEMO_ADDRESSES_PATH) if item and item.number]
    generator = random.Random(1)
    return [
        Customer(" ".join(names), f"+598 99 555 {index:03d}", generator.choice(addresses))
        for index, names in enumerate(product(FIRST_NAMES, LAST_NAMES))
    ]


def build_order(generator: random.Random, location: Location, mode: DeliveryMode) -> DeliveryCreate:
    name, phone, address = generator.choice(list_customers())
    pays_cash = generator.random() < 0.35
    return DeliveryCreate(
        location_id=location.id,
        drop_address=", ".join([address.format_title("UY"), *address.get_area_names()[:1]]),
        drop_lat=address.point.lat,
        drop_lng=address.point.lng,
        customer_name=name,
        customer_phone=phone,
        items_note=generator.choice(ITEM_NOTES),
        size=generator.choices(list(ParcelSize), [6, 3, 1])[0],
        cod_amount=Decimal(generator.randrange(380, 1900, 10)) if pays_cash else None,
        mode=mode,
    )
