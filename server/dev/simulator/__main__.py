import asyncio
import random
from contextlib import suppress
from uuid import UUID

import httpx
from sqlalchemy.exc import OperationalError

from dev.settings import API_PORT, DevSettings, create_dev_runtime
from dev.simulator.orders import add_order_if_needed
from dev.simulator.riders import STEP_INTERVAL, SimulatedRider, load_simulated_riders
from dropline.core.errors import ApiError
from dropline.core.runtime import Runtime
from dropline.partners.models import Partner

ORDER_INTERVAL_SECONDS = 90


async def drive_rider(rider: SimulatedRider) -> None:
    while True:
        await asyncio.sleep(STEP_INTERVAL.total_seconds())
        # The API may be starting, or a dispatcher may have taken the stop or the link away.
        with suppress(httpx.HTTPError, OperationalError):
            await rider.run_step()


async def supply_orders(runtime: Runtime, partner_id: UUID) -> None:
    generator = random.Random()
    while True:
        await asyncio.sleep(ORDER_INTERVAL_SECONDS)
        try:
            async with runtime.begin() as uow:
                if partner := await uow.session.get(Partner, partner_id):
                    await add_order_if_needed(uow, partner, generator)
        except (ApiError, OperationalError) as error:
            print(f"No demo order was added: {error}")


async def main() -> None:
    runtime = create_dev_runtime(DevSettings())
    async with httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{API_PORT}", trust_env=False
    ) as client:
        riders = await load_simulated_riders(runtime, client)
        print(f"Simulating {len(riders)} demo riders and couriers.")
        partner_ids = {rider.partner_id for rider in riders if rider.partner_id}
        await asyncio.gather(
            *map(drive_rider, riders),
            *(supply_orders(runtime, partner_id) for partner_id in partner_ids),
            # Exiting for lack of demo data would stop the other processes of `npm run dev`.
            asyncio.Event().wait(),
        )


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(main())
