"""Supported countries, and the prices in each currency, from regions.toml."""

import tomllib
from decimal import Decimal
from importlib.resources import files

from pydantic import BaseModel


class CurrencyRates(BaseModel):
    plan_prices: dict[str, Decimal]
    base_fee: Decimal
    fee_per_km: Decimal
    size_fees: dict[str, Decimal]


class Regions(BaseModel):
    countries: dict[str, str]
    currencies: dict[str, CurrencyRates]


REGIONS = Regions.model_validate(
    tomllib.loads(files(__package__).joinpath("regions.toml").read_text(), parse_float=Decimal)
)
