import pytest


@pytest.mark.parametrize(
    ("field", "value"),
    [("answerLanguage", "de"), ("explanationLevel", "expert"), ("aboutText", "👩‍🔬" * 300)],
    ids=["language", "explanations", "about"],
)
def test_update_changes_only_the_given_field(client, field, value):
    original = client.get("/account").json

    client.patch("/account", json={field: value})

    assert client.get("/account").json == original | {field: value}


def test_about_text_can_be_cleared(client):
    client.patch("/account", json={"aboutText": "I study law."})

    assert client.patch("/account", json={"aboutText": "  "}).json["aboutText"] == ""


@pytest.mark.parametrize(
    ("field", "value"),
    [("answerLanguage", "xx"), ("explanationLevel", "genius"), ("aboutText", "x" * 301)],
    ids=["language", "explanations", "about"],
)
def test_update_names_the_invalid_field(client, field, value):
    assert list(client.patch("/account", json={field: value}).json["error"]["fields"]) == [field]
