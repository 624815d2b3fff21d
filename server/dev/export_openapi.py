"""Writes openapi.json from the production routes."""

import json
from pathlib import Path

from dev.settings import create_development_settings
from lemma.app import create_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    document = create_app(create_development_settings()).spec
    return json.dumps(document, indent=2, sort_keys=True, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
