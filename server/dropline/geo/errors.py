from dropline.core.errors import ApiError


class AddressNotFoundError(ApiError):
    """`dropAddress` came without coordinates and does not match exactly one house number.

    Send `dropLat` and `dropLng`. `candidates` lists the closest matches, as `/geo/search` does.
    """

    status, code, title = 422, "address_not_found", "Address not found"
