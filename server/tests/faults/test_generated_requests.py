"""Sends requests that schemathesis generates from openapi.json, valid and invalid ones."""

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from tests.faults.helpers import FULL_TEXT, send_scripted_question, upload_photo

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def existing_ids(client, model):
    stream = send_scripted_question(client, model, FULL_TEXT).read_until("end")
    return {
        "chat_id": stream.chat_id,
        "message_id": stream.answer_id,
        "attachment_id": upload_photo(client),
    }


@schema.parametrize()
@seed(1)
@settings(max_examples=15, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_response_is_no_server_error_and_matches_the_schema(case, stack, client, existing_ids):
    # A random id would get 404 before the route's logic runs.
    case.path_parameters = {name: existing_ids[name] for name in case.path_parameters}

    response = case.call_and_validate(
        base_url=stack.web.url,
        headers={"Authorization": client.headers["Authorization"]},
        checks=[
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )

    # The stack has no mail server or identity provider, which a route reports with a 503.
    assert response.status_code < 500 or "is not set on the server" in response.text
