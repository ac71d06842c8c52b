from datetime import timedelta

from dropline.riders.models import Rider
from tests.support.business import PICKUP
from tests.support.problems import get_status_and_code


async def add_rider(runtime, business, name, *, km_away, on_shift=True, position_age=timedelta()):
    async with runtime.begin() as uow:
        rider = Rider(
            partner_id=business.partner.id,
            name=name,
            phone="099000002",
            on_shift=on_shift,
            portal_token_hash=f"hash of {name}",
            last_lat=PICKUP["lat"] + km_away / 111.2,
            last_lng=PICKUP["lng"],
            last_seen_at=uow.now() - position_age,
            created_at=uow.now(),
        )
        uow.session.add(rider)
    return rider


async def get_best_rider(business):
    return (await business.dispatcher.get("/riders/ranking", params=PICKUP)).json()["items"][0]


async def test_new_rider_is_listed(business):
    await business.dispatcher.post("/riders", json={"name": "New Rider", "phone": "099 000 002"})

    riders = (await business.viewer.get("/riders")).json()["items"]

    assert [rider["name"] for rider in riders] == ["Test Rider", "New Rider"]


async def test_rider_shows_the_active_delivery_count(business):
    await business.create_delivery("assigned")
    await business.create_delivery("delivered")

    rider = (await business.viewer.get(f"/riders/{business.rider.id}")).json()

    assert rider["activeDeliveryCount"] == 1


async def test_deactivating_ends_the_shift(runtime, business):
    rider = await add_rider(runtime, business, "On Shift", km_away=1)

    response = await business.dispatcher.patch(f"/riders/{rider.id}", json={"active": False})

    assert response.json()["onShift"] is False


async def test_rider_with_an_active_delivery_cannot_be_deleted(business):
    await business.create_delivery("in_transit")

    response = await business.dispatcher.delete(f"/riders/{business.rider.id}")

    assert get_status_and_code(response) == (409, "rider_in_use")


async def test_past_delivery_keeps_the_name_of_a_deleted_rider(business):
    delivery = await business.create_delivery("delivered")

    (await business.dispatcher.delete(f"/riders/{business.rider.id}")).raise_for_status()

    assert (await business.get_delivery(delivery))["riderName"] == "Test Rider"


async def test_ranking_prefers_the_nearest_rider_on_shift(runtime, business):
    await add_rider(runtime, business, "Far", km_away=3)
    await add_rider(runtime, business, "Near", km_away=1)
    await add_rider(runtime, business, "Off Shift", km_away=0, on_shift=False)

    rider = await get_best_rider(business)

    assert (rider["name"], rider["distanceKm"]) == ("Near", 1.0)


async def test_ranking_prefers_the_lower_load_at_the_same_distance(runtime, business):
    busy_rider = await add_rider(runtime, business, "Busy", km_away=0)
    await add_rider(runtime, business, "Idle", km_away=0.02)
    await business.create_delivery(riderId=str(busy_rider.id))

    assert (await get_best_rider(business))["name"] == "Idle"


async def test_ranking_prefers_a_free_rider_to_a_slightly_nearer_busy_one(runtime, business):
    busy_rider = await add_rider(runtime, business, "Busy", km_away=0.7)
    await add_rider(runtime, business, "Free", km_away=1)
    await business.create_delivery(riderId=str(busy_rider.id))

    assert (await get_best_rider(business))["name"] == "Free"


async def test_ranking_prefers_a_busy_rider_to_a_much_farther_free_one(runtime, business):
    busy_rider = await add_rider(runtime, business, "Busy", km_away=0)
    await add_rider(runtime, business, "Free", km_away=4)
    await business.create_delivery(riderId=str(busy_rider.id))

    assert (await get_best_rider(business))["name"] == "Busy"


async def test_ranking_does_not_treat_a_rider_without_a_portal_link_as_off_shift(runtime, business):
    busy_rider = await add_rider(runtime, business, "Busy", km_away=0)
    for _ in range(2):
        await business.create_delivery(riderId=str(busy_rider.id))

    assert (await get_best_rider(business))["name"] == business.rider.name


async def test_ranking_ignores_an_old_position(runtime, business):
    await add_rider(runtime, business, "Stale", km_away=0, position_age=timedelta(hours=2))
    await add_rider(runtime, business, "Fresh", km_away=3)

    assert (await get_best_rider(business))["name"] == "Fresh"
