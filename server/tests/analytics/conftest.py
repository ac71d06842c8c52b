import pytest


@pytest.fixture
def read_analytics(business):
    """Return a function that reads `path` as the viewer. The test clock starts on 10 March."""

    async def read(first_day="2027-03-10", last_day=None, *, path="/analytics", reader=business):
        parameters = {"from": first_day, "to": last_day or first_day}
        return (await reader.viewer.get(path, params=parameters)).raise_for_status().json()

    return read
