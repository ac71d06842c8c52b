import pytest

from dropline.core.geometry import Point

pytestmark = pytest.mark.usefixtures("addresses")


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        pytest.param("BULEVAR ESPANA 2431", "Bulevar España 2431", id="case and accents"),
        pytest.param("2431 españa bulevar", "Bulevar España 2431", id="word order"),
        pytest.param("bv. espana 2431", "Bulevar España 2431", id="abbreviation"),
        pytest.param("bv espana 2431bis", "Bulevar España 2431 BIS", id="number suffix"),
        pytest.param("colnia 1325", "Colonia 1325", id="missing letter"),
        pytest.param("coloniia 1325", "Colonia 1325", id="extra letter"),
        pytest.param("kolonia 1325", "Colonia 1325", id="wrong letter"),
        pytest.param("coloina 1325", "Colonia 1325", id="swapped letters"),
        pytest.param("requena 1447", "Doctor Joaquín Requena 1447", id="surname alone"),
        pytest.param("1360 18 de julio", "Avenida 18 de Julio 1360", id="number in the name"),
        pytest.param("1325 colo", "Colonia 1325", id="incomplete word"),
    ],
)
async def test_typed_address_is_the_first_result(search, text, expected_title):
    first_result = (await search(text))[0]

    assert (first_result["title"], first_result["precision"]) == (expected_title, "address")


async def test_result_describes_the_address(search):
    assert (await search("colonia 1325"))[0] == {
        "address": "Colonia 1325, Centro",
        "title": "Colonia 1325",
        "subtitle": "Centro, Montevideo",
        "lat": -34.904,
        "lng": -56.187,
        "precision": "address",
        "source": "gazetteer",
        "distanceKm": 2.19,
    }


async def test_typed_apartment_stays_in_the_address(search):
    first_result = (await search("colonia 1325 apto 4B"))[0]

    assert first_result["address"] == "Colonia 1325, apto 4B, Centro"


async def test_unknown_house_number_gives_the_street(search):
    first_result = (await search("colonia 9999"))[0]

    assert (first_result["title"], first_result["precision"]) == ("Colonia", "street")


async def test_unknown_house_number_starts_the_pin_at_the_closest_number(search):
    first_result = (await search("colonia 1329"))[0]

    assert (first_result["lat"], first_result["lng"]) == (-34.904, -56.187)


async def test_bundled_town_is_found_without_an_import(search):
    first_result = (await search("paysandu"))[0]

    assert (first_result["title"], first_result["precision"]) == ("Paysandú", "area")


async def test_towns_of_other_countries_are_left_out(search):
    assert await search("nairobi") == []


@pytest.mark.parametrize(
    ("near", "expected_subtitle"),
    [(Point(-34.91, -56.16), "Parque Rodó, Montevideo"), (Point(-34.73, -56.21), "Las Piedras")],
)
async def test_equal_matches_are_ranked_by_distance(search, near, expected_subtitle):
    assert (await search("artigas 500", near=near))[0]["subtitle"] == expected_subtitle


async def test_named_town_outranks_distance(search):
    assert (await search("artigas 500 las piedras"))[0]["subtitle"] == "Las Piedras"


async def test_search_without_a_position_has_no_distance(search):
    assert (await search("colonia 1325", near=None))[0]["distanceKm"] is None


@pytest.mark.parametrize("text", ["%", "_", "\\", "',;--", "9" * 400, "٣٤", "²", "a " * 900, "+"])
async def test_text_that_is_no_address_finds_no_house(search, text):
    assert [result for result in await search(text) if result["precision"] == "address"] == []


async def test_latitude_without_longitude_is_refused(business):
    response = await business.dispatcher.get("/geo/search", params={"q": "colonia", "lat": 1})

    assert response.status_code == 422


async def test_pinned_address_is_found(business, search):
    await business.create_delivery(dropAddress="Complejo Euskalerría, torre 7")

    first_result = (await search("euskalerria"))[0]

    assert first_result["address"] == "Complejo Euskalerría, torre 7"
    assert (first_result["source"], first_result["precision"]) == ("pin", "address")


async def test_pin_of_another_partner_is_not_found(other_business, search):
    await other_business.create_delivery(dropAddress="Complejo Euskalerría, torre 7")

    assert await search("euskalerria") == []


async def test_pin_replaces_the_gazetteer_entry_of_its_address(business, search):
    await business.create_delivery(dropAddress="Colonia 1325", dropLat=-34.9044, dropLng=-56.1873)

    results = [
        result for result in await search("colonia 1325") if result["title"] == "Colonia 1325"
    ]

    assert [(result["source"], result["lat"]) for result in results] == [("pin", -34.9044)]


async def test_pin_of_another_house_number_is_not_offered(business, search):
    await business.create_delivery(dropAddress="Colonia 1327")

    assert "pin" not in {result["source"] for result in await search("colonia 1325")}


async def test_pin_does_not_pass_on_an_earlier_customers_apartment(business, search):
    await business.create_delivery(dropAddress="Los Aromos 55 apto 402, Malvín")

    assert (await search("los aromos 55"))[0]["address"] == "Los Aromos 55, Malvín"


async def test_pin_whose_text_is_only_a_town_is_not_offered(business, search):
    await business.create_delivery(dropAddress="Montevideo")

    assert [result["precision"] for result in await search("montevideo")] == ["area"]


async def test_pasted_coordinates_name_the_nearest_house(search):
    [result] = await search("-34.90402, -56.18701")

    assert (result["lat"], result["lng"], result["precision"]) == (-34.90402, -56.18701, "address")
    assert result["address"] == "Colonia 1325, Centro"


async def test_link_to_a_map_view_is_not_an_exact_position(search):
    [result] = await search("https://www.google.com/maps/@-34.904,-56.187,15z")

    assert result["precision"] == "area"


async def test_plus_code_of_a_whole_block_is_not_an_exact_position(search):
    [result] = await search("48Q53RW7+")

    assert result["precision"] == "area"


async def test_link_without_coordinates_finds_nothing(search):
    assert await search("https://maps.app.goo.gl/colonia1325") == []


async def test_short_plus_code_is_read_near_the_pickup(search):
    [result] = await search("3RW7+C6")

    assert (result["lat"], result["lng"]) == pytest.approx((-34.9039, -56.1869), abs=0.0002)


async def test_short_plus_code_is_read_near_its_named_town(search):
    [result] = await search("J26Q+X2 Salto, Uruguay")

    assert (result["lat"], result["lng"]) == pytest.approx((-31.3876, -57.9624), abs=0.0002)


@pytest.mark.parametrize(
    ("point", "expected_address"),
    [(Point(-34.9041, -56.1871), "Colonia 1325, Centro"), (Point(-34.95, -56.187), None)],
)
async def test_reverse_lookup_names_a_house_only_when_one_is_near(
    business, point, expected_address
):
    response = await business.dispatcher.get("/geo/reverse", params=point._asdict())

    assert response.json() == {"address": expected_address}
