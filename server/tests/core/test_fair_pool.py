import asyncio

from dealerlane.core.database import create_engine


async def list_checkout_order(names):
    """Each name checks out the pool's only connection twice, with no pause in between."""
    engine = create_engine(pool_size=1)
    checkouts = []

    async def check_out_twice(name):
        for _ in range(2):
            async with engine.connect() as connection:
                checkouts.append(name)
                await connection.exec_driver_sql("SELECT 1")

    await asyncio.gather(*map(check_out_twice, names))
    await engine.dispose()
    return "".join(checkouts)


def test_waiting_requests_get_a_connection_in_turn(database_url):
    assert asyncio.run(list_checkout_order("abcd")) == "abcdabcd"
