def test_api_response_forbids_caching(client):
    assert client.get("/chats").headers["Cache-Control"] == "no-store"
