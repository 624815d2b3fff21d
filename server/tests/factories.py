"""Factories that store rows with valid defaults."""

from datetime import timedelta

import factory
from factory.alchemy import SQLAlchemyModelFactory
from sqlalchemy.orm import scoped_session, sessionmaker

from lemma.accounts.models import User
from lemma.billing.models import BillingInterval, Subscription, SubscriptionStatus
from lemma.chats.models import Chat, Message, MessageStatus, Mode, Role
from lemma.chats.plain_text import convert_to_plain_text
from lemma.chats.search import fold_text
from lemma.database import get_current_time
from lemma.usage.models import UsageDay

factory_session = scoped_session(sessionmaker(expire_on_commit=False))


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = factory_session
        sqlalchemy_session_persistence = "commit"


class UserFactory(BaseFactory):
    class Meta:
        model = User


class SubscriptionFactory(BaseFactory):
    class Meta:
        model = Subscription

    provider_customer_id = factory.Sequence("customer-{}".format)
    provider_subscription_id = factory.Sequence("subscription-{}".format)
    status = SubscriptionStatus.ACTIVE
    interval = BillingInterval.MONTH
    current_period_end = factory.LazyFunction(lambda: get_current_time() + timedelta(days=30))


class UsageDayFactory(BaseFactory):
    class Meta:
        model = UsageDay

    date = factory.LazyFunction(lambda: get_current_time().date())


class ChatFactory(BaseFactory):
    class Meta:
        model = Chat

    user_id = factory.LazyFunction(lambda: UserFactory().id)
    title = factory.Sequence("Chat {}".format)
    search_title = factory.LazyAttribute(lambda chat: fold_text(chat.title))


class QuestionFactory(BaseFactory):
    class Meta:
        model = Message

    chat = factory.SubFactory(ChatFactory)
    user_id = factory.SelfAttribute("chat.user_id")
    turn_number = 1
    role = Role.USER
    mode = Mode.ASK
    status = MessageStatus.DONE
    text = "Why is the sky blue?"
    plain_text = factory.SelfAttribute("text")
    search_text = factory.LazyAttribute(lambda message: fold_text(message.plain_text))


class AnswerFactory(QuestionFactory):
    role = Role.ASSISTANT
    question_id = factory.LazyAttribute(lambda answer: QuestionFactory(chat=answer.chat).id)
    text = "Air scatters blue light most."
    plain_text = factory.LazyAttribute(lambda answer: convert_to_plain_text(answer.text))
