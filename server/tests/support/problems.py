def get_status_and_code(response):
    return response.status_code, response.json().get("code")


def get_error_fields(response):
    return [error["field"] for error in response.json()["errors"]]
