"""The operator's CLI with the development settings: `python -m dev.cli couriers list`."""

import json
import os

from pydantic import SecretStr

from dev.settings import DevSettings
from dropline.cli import cli


def main() -> None:
    # The commands read the production settings, which have no defaults, from the environment.
    for name, value in DevSettings():
        if value is not None:
            os.environ[name.upper()] = _format_setting(value)
    cli()


def _format_setting(value: object) -> str:
    if isinstance(value, SecretStr):
        return value.get_secret_value()
    return json.dumps(value) if isinstance(value, dict | list) else str(value)


if __name__ == "__main__":
    main()
