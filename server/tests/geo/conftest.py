import pytest

from dropline.geo.importing.service import import_address_file

ADDRESSES_CSV = """\
LON,LAT,NUMBER,STREET,CITY,DISTRICT,POSTCODE
-56.1575,-34.9098,2431,Bulevar España,Montevideo,Pocitos,11300
-56.1580,-34.9090,2431 BIS,Bulevar España,Montevideo,Pocitos,11300
-56.1870,-34.9040,1325,Colonia,Montevideo,Centro,11100
-56.1860,-34.9038,1401,Colonia,Montevideo,Centro,11100
-56.1880,-34.9020,1325,Avenida Uruguay,Montevideo,Centro,11100
-56.1885,-34.9021,1200,Avenida Uruguay,Montevideo,Centro,11100
-56.1690,-34.9010,1447,Doctor Joaquín Requena,Montevideo,Parque Rodó,
-56.1850,-34.9055,1360,Avenida 18 de Julio,Montevideo,Centro,
-56.1600,-34.9000,2500,Avenida General Rivera,Montevideo,Pocitos,
-56.1500,-34.9100,900,Pedro Berro,Montevideo,Pocitos,
-56.1650,-34.9130,500,Artigas,Montevideo,Parque Rodó,
-56.2200,-34.7300,500,Artigas,Las Piedras,,
-56.1400,-34.8800,3100,Rojas,Montevideo,Unión,
-56.1300,-34.8700,700,Bernabé Flores,Montevideo,Unión,
-56.1200,-34.8600,800,Venancio Flores,Montevideo,Unión,
"""


@pytest.fixture
def import_file(runtime):
    async def run(path, report_progress=None):
        async with runtime.begin() as uow:
            return await import_address_file(uow, path, report_progress)

    return run


@pytest.fixture
def import_csv(import_file, tmp_path):
    async def run(text):
        path = tmp_path / "addresses.csv"
        path.write_text(text, encoding="utf-8")
        return await import_file(path)

    return run


@pytest.fixture
async def addresses(import_csv):
    await import_csv(ADDRESSES_CSV)


@pytest.fixture
def search(business):
    async def run(text, *, client=business.dispatcher, near=business.location.point):
        params = {"q": text, **(near._asdict() if near else {})}
        return (await client.get("/geo/search", params=params)).raise_for_status().json()["items"]

    return run
