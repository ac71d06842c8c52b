import pytest

from dropline.core.geometry import Point
from dropline.geo.coordinates import decode_plus_code, parse_position, split_plus_code


@pytest.mark.parametrize(
    "text",
    [
        "-34.9075, -56.153",
        "(-34.9075 -56.153)",
        "−34.9075,−56.153",
        "34.9075° S, 56.153° W",
        "34°54'27.0\"S 56°09'10.8\"W",
        "geo:-34.9075,-56.153?z=17",
        "https://maps.google.com/?q=-34.9075,-56.153",
        "https://www.google.com/maps/search/?api=1&query=-34.9075%2C-56.153",
        "https://www.google.com/maps/place/Bar/@-34.9,-56.1,17z/data=!3m1!8m2!3d-34.9075!4d-56.153",
        "https://maps.apple.com/?ll=-34.9075,-56.153&q=Dropped%20Pin",
        "https://www.openstreetmap.org/?mlat=-34.9075&mlon=-56.153#map=17/-34.9/-56.1",
        "https://waze.com/ul?ll=-34.9075%2C-56.153&navigate=yes",
    ],
)
def test_position_is_read_from_pasted_text(text):
    assert parse_position(text) == pytest.approx(Point(-34.9075, -56.153))


@pytest.mark.parametrize("text", ["18, 1325", "95.0, 10.0", "10.0, 190.0", "0.0, 0.0", "Ruta 8.5"])
def test_text_without_a_valid_position_gives_none(text):
    assert parse_position(text) is None


def test_full_plus_code_needs_no_reference():
    assert decode_plus_code("48q53rw7+c6", None) == pytest.approx((-34.9039, -56.1869), abs=0.0002)


def test_short_plus_code_needs_a_reference():
    assert decode_plus_code("3RW7+C6", None) is None


@pytest.mark.parametrize(
    "text", ["+598 99 555 014", "+49 30 1234567", "+2348012345", "Colonia 22+23"]
)
def test_phone_or_address_is_not_a_plus_code(text):
    assert split_plus_code(text) is None
