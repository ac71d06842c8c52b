import re

import phonenumbers

# Phones copied from a contacts app carry Unicode dashes and invisible direction marks.
SEPARATORS = re.compile(r"[\s.()\[\]\-\u2010-\u2015\u200e\u200f\u202a-\u202e]")


def normalize_phone(text: str) -> str:
    return SEPARATORS.sub("", text)


def get_phone_digit_forms(phone: str, country: str) -> tuple[str, str]:
    """Return the digits of `phone` with its country code, and as dialed inside its country."""
    try:
        number = phonenumbers.parse(phone, country)
    except phonenumbers.NumberParseException:
        digits = phone.lstrip("+")
        return digits, digits
    national_number = phonenumbers.national_significant_number(number)
    region = phonenumbers.region_code_for_country_code(number.country_code or 0)
    trunk_prefix = phonenumbers.ndd_prefix_for_region(region, True) or ""
    return f"{number.country_code}{national_number}", f"{trunk_prefix}{national_number}"
