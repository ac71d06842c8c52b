"""Splits address text into comparable terms."""

import re
import tomllib
import unicodedata
from functools import lru_cache
from importlib.resources import files

MIN_PREFIX_LENGTH = 2
MIN_TYPO_LENGTH = 3
MAX_NUMBER_DIGITS = 9

_VOCABULARY: dict[str, list[str]] = tomllib.loads(
    files(__package__).joinpath("vocabulary.toml").read_text(encoding="utf-8")
)
_CANONICAL_TERMS = {
    spelling: spellings.split()[0]
    for section in ("street_types", "titles", "connectors", "other_terms")
    for spellings in _VOCABULARY[section]
    for spelling in spellings.split()
}
STREET_TYPES = frozenset(" ".join(_VOCABULARY["street_types"]).split())
GENERIC_TERMS = STREET_TYPES.union(
    " ".join(_VOCABULARY["titles"] + _VOCABULARY["connectors"]).split()
)

_TERM = re.compile(r"[0-9]+|[^\W\d_]+")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th|ro|do|er|eme)\b")
_GERMAN_STREET_SUFFIX = re.compile(r"(?<=[a-z]{3})(?=(?:strasse|str|platz)\b)")
_NUMBER_SIGN = re.compile(r"\bn\.?\s?[°º]|[°ºª'’]", re.IGNORECASE)
_UNIT_DESIGNATORS = "|".join(_VOCABULARY["unit_designators"])
_UNIT = rf"\b(?:{_UNIT_DESIGNATORS})[.:# ]*(?:\d+ ?[a-z]?|(?<=\W)[a-z]\d*)\b"
_DIRECTIONS = rf"(?<=\d) (?:{'|'.join(_VOCABULARY['direction_markers'])})\b"
_SEGMENT_SEPARATOR = re.compile(rf"{_UNIT}|{_DIRECTIONS}|[,;/#()\n]| - ")
_UNIT_WITH_SEPARATOR = re.compile(rf"[,\s]*{_UNIT}", re.IGNORECASE)


def find_units(address: str) -> list[str]:
    """Return the apartment and floor of `address` as they were typed, such as ["apto 4"]."""
    return [unit.strip(", ") for unit in _UNIT_WITH_SEPARATOR.findall(address)]


def remove_units(address: str) -> str:
    return _UNIT_WITH_SEPARATOR.sub("", address).strip(", ")


def fold_text(text: str) -> str:
    """Remove case, accents and the spelling variants that are not separate words."""
    decomposed = unicodedata.normalize("NFKD", _NUMBER_SIGN.sub("", text)).casefold()
    folded = "".join(char for char in decomposed if not unicodedata.combining(char))
    return _GERMAN_STREET_SUFFIX.sub(" ", _ORDINAL_SUFFIX.sub("", folded))


@lru_cache(maxsize=20_000)
def split_terms(name: str) -> tuple[str, ...]:
    return tuple(_TERM.findall(fold_text(name)))


def split_segments(address: str) -> list[list[str]]:
    """Return the terms of each comma-separated part of `address`, without apartment numbers."""
    segments = (_TERM.findall(part) for part in _SEGMENT_SEPARATOR.split(fold_text(address)))
    return [segment for segment in segments if segment]


def get_canonical_term(term: str) -> str:
    return _CANONICAL_TERMS.get(term, term)


def get_distinctive_terms(terms: tuple[str, ...]) -> tuple[str, ...]:
    """Return the terms that identify a name: "rivera" of "Avenida General Rivera"."""
    return tuple(term for term in terms if term not in GENERIC_TERMS) or terms


def parse_number(term: str) -> int | None:
    return int(term) if term.isdecimal() and len(term) <= MAX_NUMBER_DIGITS else None


def get_deletions(term: str) -> set[str]:
    """Return `term` with each letter left out.

    Two words that differ by one typo always share one of these, or one is a deletion of the other.
    """
    if len(term) < MIN_TYPO_LENGTH or term.isdecimal():
        return set()
    return {term[:index] + term[index + 1 :] for index in range(len(term))}


def get_index_keys(name: str) -> set[str]:
    """Return the keys under which a name is found when abbreviated, mistyped or incomplete."""
    keys: set[str] = set()
    for term in get_distinctive_terms(split_terms(name)):
        keys |= {term, get_canonical_term(term), *get_deletions(term)}
        if not term.isdecimal():
            keys |= {term[:length] for length in range(MIN_PREFIX_LENGTH, len(term))}
    return keys
