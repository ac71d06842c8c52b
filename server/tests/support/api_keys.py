async def create_api_key(business, *, name="Counter POS", env="live"):
    response = await business.owner.post("/keys", json={"name": name, "env": env})
    return response.raise_for_status().json()


def build_key_headers(key):
    return {"Authorization": f"Bearer {key['secret']}"}
