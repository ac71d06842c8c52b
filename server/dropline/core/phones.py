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
    international = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    national = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
    return international.lstrip("+"), phonenumbers.normalize_digits_only(national)
