from sqlalchemy import update

from lemma.help.models import HelpArticle


def test_new_database_has_articles_in_both_categories_without_a_token(anonymous_client):
    articles = anonymous_client.get("/help").json["items"]

    assert len(articles) >= 12
    assert {article["category"] for article in articles} == {"usage", "troubleshooting"}


def test_title_is_not_repeated_in_the_body(anonymous_client):
    articles = {article["id"]: article for article in anonymous_client.get("/help").json["items"]}

    assert articles["privacy"]["title"] == "Your privacy and your data"
    assert articles["privacy"]["title"] not in articles["privacy"]["body"]


def test_unchanged_articles_are_not_sent_again(anonymous_client):
    headers = {"If-None-Match": anonymous_client.get("/help").headers["ETag"]}

    assert anonymous_client.get("/help", headers=headers).status_code == 304


def test_edited_articles_are_sent_again(anonymous_client, session):
    headers = {"If-None-Match": anonymous_client.get("/help").headers["ETag"]}

    session.execute(update(HelpArticle).filter_by(id="privacy").values(body="Edited"))

    assert anonymous_client.get("/help", headers=headers).status_code == 200
