"""The operator's CLI with the development settings: `python -m dev.cli couriers list`."""

import os

from pydantic import SecretStr

from dev.settings import DevSettings
from dropline.cli import cli


def main() -> None:
    # The commands read the production settings, which have no defaults, from the environment.
    for name, value in DevSettings():
        if value is not None:
            text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
            os.environ[name.upper()] = text
    cli()


if __name__ == "__main__":
    main()
