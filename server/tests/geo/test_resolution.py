import pytest

from dropline.core.geometry import Point
from dropline.geo.errors import AddressNotFoundError
from dropline.geo.pins import remember_pin
from dropline.geo.resolution import resolve_address

pytestmark = pytest.mark.usefixtures("addresses")

COLONIA_1325 = Point(-34.904, -56.187)
PIN = Point(-34.89, -56.1)


@pytest.fixture
def resolve(runtime, business):
    async def run(address):
        async with runtime.begin() as uow:
            return await resolve_address(uow, business.partner, address, business.location.point)

    return run


@pytest.fixture
def add_pin(runtime, business):
    async def run(address, point=PIN, partner=business.partner):
        async with runtime.begin() as uow:
            await remember_pin(uow, partner.id, address, point)

    return run


@pytest.mark.parametrize(
    "address",
    [
        "Colonia 1325",
        "1325 colonia",
        "Calle Colonia N° 1325",
        "Colonia, 1325",
        "Colonia 1325 apto 1401",
        "Colonia 1325/1401",
        "Colonia 1325, Apt. 4B, Montevideo, 11100, Uruguay",
        "Colonia 1325 11200 Montevideo Uruguay",
        "Colonia 1325 esq. Yaguarón",
        "Edificio Sol, Colonia 1325",
        "Colonia 1325, Cordón, timbre roto",
        "Colonai 1325",
        "-34.904, -56.187",
    ],
)
async def test_unambiguous_address_is_resolved(resolve, address):
    assert await resolve(address) == COLONIA_1325


@pytest.mark.parametrize(
    "address",
    [
        pytest.param("Montevideo", id="town"),
        pytest.param("Colonia", id="street"),
        pytest.param("Colonia 1327", id="unknown number"),
        pytest.param("Colonia 1325 bis", id="unknown number suffix"),
        pytest.param("Colonia 9999, 1401", id="apartment that is another house's number"),
        pytest.param("Colonia, 1200, Uruguay", id="country that is another street's name"),
        pytest.param("Inventada, 1200, Uruguay", id="country after an unknown street"),
        pytest.param("Colonia 1325, Salto", id="another town"),
        pytest.param("Colonia 1325, Canelones, Uruguay", id="another town nearby"),
        pytest.param("Artigas 500", id="same address in two towns"),
        pytest.param("Camino Rivera 2500", id="another street type"),
        pytest.param("Bernabé Rivera 2500", id="another first name"),
        pytest.param("Pedro 900", id="first name alone"),
        pytest.param("Flores 700", id="surname of two streets"),
        pytest.param("Rosas 3100", id="typo in a short name"),
        pytest.param("Colo 1325", id="incomplete name"),
        pytest.param("https://www.google.com/maps/@-34.904,-56.187,12z", id="center of a map view"),
        pytest.param("?!", id="no words"),
    ],
)
async def test_doubtful_address_is_refused(resolve, address):
    with pytest.raises(AddressNotFoundError):
        await resolve(address)


async def test_named_town_decides_between_equal_addresses(resolve):
    assert await resolve("Artigas 500, Las Piedras") == Point(-34.73, -56.22)


async def test_plain_number_is_not_confused_with_its_suffixed_neighbor(resolve):
    assert await resolve("Bv. España 2431") == Point(-34.9098, -56.1575)


async def test_refusal_lists_candidates(business):
    response = await business.post_delivery(dropAddress="Artigas 500", dropLat=None, dropLng=None)

    problem = response.json()
    assert (response.status_code, problem["code"]) == (422, "address_not_found")
    assert [error["field"] for error in problem["errors"]] == ["dropAddress"]
    assert [candidate["address"] for candidate in problem["candidates"][:2]] == [
        "Artigas 500, Parque Rodó",
        "Artigas 500, Las Piedras",
    ]


@pytest.mark.parametrize(
    "address",
    ["CNO. LOS AROMOS 55", "Camino Los Aromos 55 apto 2, 11400 Montevideo, Uruguay"],
)
async def test_earlier_pin_resolves_the_same_address(resolve, add_pin, address):
    await add_pin("Camino Los Aromos 55, Montevideo")

    assert await resolve(address) == PIN


@pytest.mark.parametrize("address", ["Ruta 8", "Ruta 8, km 19", "Ruta 8, km 17, Salto"])
async def test_earlier_pin_does_not_resolve_a_different_address(resolve, add_pin, address):
    await add_pin("Ruta 8, km 17")

    with pytest.raises(AddressNotFoundError):
        await resolve(address)


async def test_pin_outranks_the_gazetteer(resolve, add_pin):
    await add_pin("Colonia 1325")

    assert await resolve("Colonia 1325") == PIN


async def test_latest_pin_replaces_the_earlier_one(resolve, add_pin):
    await add_pin("Los Aromos 55", Point(-34.88, -56.11))
    await add_pin("los aromos 55", PIN)

    assert await resolve("Los Aromos 55") == PIN


async def test_pin_of_another_partner_is_not_used(resolve, add_pin, other_business):
    await add_pin("Los Aromos 55", partner=other_business.partner)

    with pytest.raises(AddressNotFoundError):
        await resolve("Los Aromos 55")


@pytest.mark.parametrize("address", ["Montevideo", "Avenida 18 de Julio, Montevideo"])
async def test_pin_whose_text_is_only_a_town_or_street_is_not_reused(resolve, add_pin, address):
    await add_pin(address)

    with pytest.raises(AddressNotFoundError):
        await resolve(address)


@pytest.mark.parametrize(
    ("row", "address"),
    [
        ("1200,West 4th Avenue", "1200 W Fourth Ave, Suite 300"),
        ("221B,Baker Street", "Flat 2, 221b Baker St"),
        ("5,Hauptstraße", "Hauptstr. 5"),
        ("12,Rue de l’Église", "12 rue de l'eglise"),
    ],
)
async def test_spellings_of_other_countries_are_resolved(import_csv, resolve, row, address):
    await import_csv(f"LON,LAT,NUMBER,STREET\n{PIN.lng},{PIN.lat},{row}\n")

    assert await resolve(address) == PIN


async def test_opposite_direction_is_another_street(import_csv, resolve):
    await import_csv(f"LON,LAT,NUMBER,STREET\n{PIN.lng},{PIN.lat},1200,West 4th Avenue\n")

    with pytest.raises(AddressNotFoundError):
        await resolve("1200 East 4th Avenue")


async def test_duplicate_without_a_town_makes_the_address_ambiguous(import_csv, resolve):
    await import_csv("LON,LAT,NUMBER,STREET\n-56.18,-34.9,1325,Colonia\n")

    with pytest.raises(AddressNotFoundError):
        await resolve("Colonia 1325, Montevideo")
