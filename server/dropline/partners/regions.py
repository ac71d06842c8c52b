"""The choices of the sign-up and settings forms, with their English names."""

from functools import cache

from babel import Locale
from babel.core import get_global

from dropline.core.regions import REGIONS
from dropline.partners.schemas import TIME_ZONES, RegionList, SupportedCountry, SupportedCurrency


@cache
def build_region_list() -> RegionList:
    english = Locale("en")
    countries = [
        SupportedCountry(
            code=code,
            name=english.territories[code],
            currency=currency,
            time_zones=sorted(TIME_ZONES.intersection(get_global("territory_zones")[code])),
        )
        for code, currency in REGIONS.countries.items()
    ]
    currencies = [
        SupportedCurrency(code=code, name=english.currencies[code]) for code in REGIONS.currencies
    ]
    return RegionList(
        countries=sorted(countries, key=lambda country: country.name),
        currencies=sorted(currencies, key=lambda currency: currency.name),
    )
