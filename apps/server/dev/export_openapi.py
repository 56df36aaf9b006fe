"""Writes openapi.json. With --check, fails instead if the file is stale."""

import json
import sys

from corbel.app import create_app
from dev.databases import SERVER_DIRECTORY, SERVER_URL
from dev.mailers import RecordingMailer
from dev.settings import build_settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    app = create_app(build_settings(SERVER_URL, SERVER_DIRECTORY, 8000), RecordingMailer())
    document = json.dumps(app.openapi(), indent=2) + "\n"
    if "--check" not in sys.argv:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("openapi.json is stale: run `npm run generate:api`")
