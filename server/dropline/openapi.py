"""Rewrites openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from dropline.main import create_routed_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    document = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    OUTPUT_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
