from dropline.auth.caller import Caller
from dropline.core.errors import InvalidInputError
from dropline.core.runtime import UnitOfWork
from dropline.couriers.matching import rank_nearby_couriers
from dropline.couriers.schemas import Quote, QuoteRequest
from dropline.deliveries import estimates
from dropline.deliveries.planning import resolve_drop_off
from dropline.locations.service import get_location


async def compute_quote(uow: UnitOfWork, caller: Caller, request: QuoteRequest) -> Quote:
    if request.drop_address is None and request.drop_lat is None and request.drop_lng is None:
        message = "Either dropLat and dropLng or dropAddress is required"
        raise InvalidInputError.for_field("dropAddress", "missing", message)
    now = uow.now()
    estimates.check_schedule(request.scheduled_at, now)
    pickup = (await get_location(uow, caller, request.location_id)).point
    drop_off = await resolve_drop_off(
        uow,
        caller,
        address=request.drop_address or "",
        lat=request.drop_lat,
        lng=request.drop_lng,
        pickup=pickup,
    )
    distance_km = estimates.measure_route_km(pickup, drop_off)
    return Quote(
        distance_km=distance_km,
        fee=estimates.compute_fee(caller.partner.currency, distance_km, request.size),
        currency=caller.partner.currency,
        eta_at=estimates.compute_eta(distance_km, request.scheduled_at, now),
        has_courier_nearby=bool(await rank_nearby_couriers(uow, pickup)),
    )
