"""Routes for chats and their stored messages."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from lemma.accounts.sessions import get_current_user, token_auth
from lemma.answers.service import stop_chat_answers
from lemma.chats import search, service
from lemma.chats.models import Chat
from lemma.chats.schemas import (
    ChatListQuerySchema,
    ChatPageSchema,
    ChatSchema,
    CreateChatSchema,
    MessageMatchListSchema,
    MessagePageSchema,
    MessageSearchQuerySchema,
    PageQuerySchema,
    RenameChatSchema,
)

blueprint = APIBlueprint("chats", __name__)


@blueprint.get("/chats")
@blueprint.auth_required(token_auth)
@blueprint.input(ChatListQuerySchema, location="query")
@blueprint.output(ChatPageSchema)
def list_chats(query_data: ChatListQuerySchema) -> Response:
    """List chats, newest first. `query` filters by title."""
    page = service.list_chats(get_current_user(), query_data.query, query_data.cursor)
    return _create_page_response(page)


@blueprint.post("/chats")
@blueprint.auth_required(token_auth)
@blueprint.input(CreateChatSchema)
@blueprint.output(ChatSchema, status_code=201)
def create_chat(json_data: CreateChatSchema) -> Chat:
    """Create a chat. Repeating an `id` returns the same chat."""
    return service.create_chat(get_current_user(), json_data.id)


@blueprint.get("/chats/<uuid:chat_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(ChatSchema)
def get_chat(chat_id: UUID) -> Chat:
    return service.get_chat(get_current_user(), chat_id)


@blueprint.patch("/chats/<uuid:chat_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(RenameChatSchema)
@blueprint.output(ChatSchema)
def rename_chat(chat_id: UUID, json_data: RenameChatSchema) -> Chat:
    chat = service.get_chat(get_current_user(), chat_id)
    service.rename_chat(chat, json_data.title)
    return chat


@blueprint.delete("/chats/<uuid:chat_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_chat(chat_id: UUID) -> None:
    chat = service.get_chat(get_current_user(), chat_id)
    service.delete_chat(chat)
    stop_chat_answers(chat)


@blueprint.get("/chats/<uuid:chat_id>/messages")
@blueprint.auth_required(token_auth)
@blueprint.input(PageQuerySchema, location="query")
@blueprint.output(MessagePageSchema)
def list_messages(chat_id: UUID, query_data: PageQuerySchema) -> Response:
    """List a chat's messages, newest first."""
    chat = service.get_chat(get_current_user(), chat_id)
    return _create_page_response(service.list_messages(chat, query_data.cursor))


@blueprint.get("/messages")
@blueprint.auth_required(token_auth)
@blueprint.input(MessageSearchQuerySchema, location="query")
@blueprint.output(MessageMatchListSchema)
def search_messages(query_data: MessageSearchQuerySchema) -> MessageMatchListSchema:
    """Find the 20 newest chats with a message that contains `query`."""
    matches = search.search_messages(get_current_user(), query_data.query)
    return MessageMatchListSchema(items=matches)


def _create_page_response(page: ChatPageSchema | MessagePageSchema) -> Response:
    """APIFlask would convert the page to dictionaries first, which takes three times as long."""
    return Response(page.model_dump_json(), mimetype="application/json")
