"""Compares typed text with one candidate. A lower cost is a better match."""

from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz.distance import OSA

from dropline.geo.candidates import Candidate
from dropline.geo.terms import (
    GENERIC_TERMS,
    MIN_TYPO_LENGTH,
    STREET_TYPES,
    get_canonical_term,
    get_distinctive_terms,
    split_segments,
    split_terms,
)

MAX_QUERY_TERMS = 24
MIN_POSTCODE_DIGITS = 5
# A shorter word with a typo is too often another real name.
MIN_RELIABLE_TYPO_LENGTH = 6

TYPO_COST = 30
PREFIX_COST = 35
OMITTED_GENERIC_TERM_COST = 10
OMITTED_TERM_COST = 45
OMITTED_NUMBER_SUFFIX_COST = 40
UNKNOWN_NUMBER_COST = 80
EXTRA_GENERIC_TERM_COST = 25
EXTRA_TERM_COST = 100
LEADING_TERM_COST = 60
TRAILING_TERM_COST = 25
CONTEXT_TERM_COST = 2


@dataclass(frozen=True)
class AddressQuery:
    terms: tuple[str, ...]
    # The index of each term's comma-separated segment.
    segment_indexes: tuple[int, ...]
    country_terms: tuple[str, ...]

    @classmethod
    def parse(cls, text: str, country_name: str) -> "AddressQuery":
        pairs = [
            (term, index) for index, segment in enumerate(split_segments(text)) for term in segment
        ][:MAX_QUERY_TERMS]
        return cls(
            terms=tuple(term for term, _ in pairs),
            segment_indexes=tuple(index for _, index in pairs),
            country_terms=split_terms(country_name),
        )


@dataclass(frozen=True)
class Match:
    candidate: Candidate
    cost: int
    # Whether the text names the candidate clearly enough to be used without a person's review.
    is_reliable: bool
    # Whether the text has the candidate's name in full and without a typo.
    is_exact: bool
    # Whether the text holds nothing besides the candidate and its surroundings.
    is_complete: bool


@lru_cache(maxsize=100_000)
def compare_terms(typed_term: str, term: str) -> int | None:
    """Return the cost of reading `typed_term` as `term`, or None if they are unrelated."""
    if get_canonical_term(typed_term) == get_canonical_term(term):
        return 0
    if typed_term.isdecimal() or term.isdecimal():
        return None
    is_long_enough = max(len(typed_term), len(term)) >= MIN_TYPO_LENGTH
    if is_long_enough and OSA.distance(typed_term, term, score_cutoff=1) == 1:
        return TYPO_COST
    if term.startswith(typed_term) or (len(term) == 1 and typed_term.startswith(term)):
        return PREFIX_COST
    return None


def match_candidate(query: AddressQuery, candidate: Candidate) -> Match | None:
    number_terms = split_terms(candidate.number)
    number_indexes = _find_number(query, number_terms)
    if number_terms and not number_indexes:
        return None

    name_terms = split_terms(candidate.name)
    distinctive_terms = get_distinctive_terms(name_terms)
    pairs = _pair_terms(query, name_terms, number_indexes)
    costs_by_term = {name_terms[name_index]: cost for cost, _, name_index in pairs}
    if not any(term in costs_by_term for term in distinctive_terms):
        return None

    paired_name_indexes = {name_index for _, _, name_index in pairs}
    omitted_terms = [
        term for index, term in enumerate(name_terms) if index not in paired_name_indexes
    ]
    used_indexes = {*number_indexes, *(query_index for _, query_index, _ in pairs)}
    extra_cost, has_conflict = _assess_extra_terms(query, candidate, used_indexes, omitted_terms)
    omitted_suffix_count = len(number_terms) - len(number_indexes)
    cost = (
        sum(pair_cost for pair_cost, _, _ in pairs)
        + sum(_get_omission_cost(term) for term in omitted_terms)
        + omitted_suffix_count * OMITTED_NUMBER_SUFFIX_COST
        + extra_cost
    )
    is_reliable = (
        not has_conflict
        and not omitted_suffix_count
        and _is_name_reliable(distinctive_terms, costs_by_term)
    )
    is_exact = not omitted_terms and not any(pair_cost for pair_cost, _, _ in pairs)
    is_complete = is_reliable and extra_cost < TRAILING_TERM_COST
    return Match(candidate, cost, is_reliable, is_exact, is_complete)


def _find_number(query: AddressQuery, number_terms: tuple[str, ...]) -> range:
    """Return the query indexes of the longest run that starts `number_terms`."""
    for length in range(len(number_terms), 0, -1):
        for start in range(len(query.terms) - length + 1):
            if query.terms[start : start + length] == number_terms[:length]:
                return range(start, start + length)
    return range(0)


def _pair_terms(
    query: AddressQuery, name_terms: tuple[str, ...], number_indexes: range
) -> list[tuple[int, int, int]]:
    """Return (cost, query index, name index) triples, using each term once and one segment."""
    options = sorted(
        (cost, query_index, name_index)
        for query_index, typed_term in enumerate(query.terms)
        if query_index not in number_indexes
        for name_index, term in enumerate(name_terms)
        if (cost := compare_terms(typed_term, term)) is not None
    )
    pairs_by_segment: dict[int, list[tuple[int, int, int]]] = {}
    for cost, query_index, name_index in options:
        pairs = pairs_by_segment.setdefault(query.segment_indexes[query_index], [])
        if all(query_index != pair[1] and name_index != pair[2] for pair in pairs):
            pairs.append((cost, query_index, name_index))
    return max(
        pairs_by_segment.values(),
        key=lambda pairs: sum(EXTRA_TERM_COST - cost for cost, _, _ in pairs),
        default=[],
    )


def _get_omission_cost(term: str) -> int:
    is_initial = len(term) == 1 and not term.isdecimal()
    return OMITTED_GENERIC_TERM_COST if is_initial or term in GENERIC_TERMS else OMITTED_TERM_COST


def _assess_extra_terms(
    query: AddressQuery, candidate: Candidate, used_indexes: set[int], omitted_terms: list[str]
) -> tuple[int, bool]:
    """Return the cost of the typed terms outside `used_indexes`, and whether one contradicts."""
    context_terms = {
        *query.country_terms,
        *split_terms(f"{candidate.district} {candidate.locality} {candidate.postcode}"),
    }
    first_segment = query.segment_indexes[min(used_indexes)]
    last_segment = query.segment_indexes[max(used_indexes)]
    # "Oak Street" is not "Oak Avenue", but "Calle Colonia" is "Colonia".
    omits_street_type = not STREET_TYPES.isdisjoint(omitted_terms)
    lacks_number = not candidate.number
    cost, has_conflict = 0, last_segment - first_segment > 1

    for index, term in enumerate(query.terms):
        segment = query.segment_indexes[index]
        if index in used_indexes:
            continue
        if term in context_terms and (index > max(used_indexes) or term not in GENERIC_TERMS):
            cost += CONTEXT_TERM_COST
        elif term.isdecimal() and lacks_number:
            cost += UNKNOWN_NUMBER_COST
            lacks_number, has_conflict = False, True
        elif segment < first_segment:
            cost += LEADING_TERM_COST
            # In "Inventada, 1200, Uruguay" the number belongs to the unknown street before it.
            has_conflict |= first_segment != last_segment
        elif segment > last_segment or (index > max(used_indexes) and is_postcode(term)):
            cost += TRAILING_TERM_COST
        elif term in GENERIC_TERMS:
            cost += EXTRA_GENERIC_TERM_COST
            has_conflict |= len(term) == 1 or (term in STREET_TYPES and omits_street_type)
        else:
            cost += EXTRA_TERM_COST
            has_conflict = True
    return cost, has_conflict


def is_postcode(term: str) -> bool:
    return term.isdecimal() and len(term) >= MIN_POSTCODE_DIGITS


def _is_name_reliable(distinctive_terms: tuple[str, ...], costs_by_term: dict[str, int]) -> bool:
    """The last term, usually a surname, identifies a street. "Pedro" alone does not."""
    last_term = distinctive_terms[-1]
    last_cost = costs_by_term.get(last_term)
    omits_number = any(term.isdecimal() and term not in costs_by_term for term in distinctive_terms)
    if omits_number or list(costs_by_term.values()).count(TYPO_COST) > 1:
        return False
    return last_cost == 0 or (last_cost == TYPO_COST and len(last_term) >= MIN_RELIABLE_TYPO_LENGTH)
