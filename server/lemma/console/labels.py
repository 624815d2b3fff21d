"""The words that the console shows for stored values."""

from lemma.chats.models import Mode
from lemma.feedback.models import FeedbackReason, FeedbackStatus
from lemma.help.models import HelpCategory

CATEGORY_LABELS = {
    HelpCategory.USAGE: "Using the app",
    HelpCategory.TROUBLESHOOTING: "Troubleshooting",
}

# By the name of the `FeedbackFilter` field.
FEEDBACK_LABELS = {
    "status": {FeedbackStatus.NEW: "New", FeedbackStatus.REVIEWED: "Reviewed"},
    "reason": {
        FeedbackReason.INCORRECT: "Incorrect",
        FeedbackReason.NOT_HELPFUL: "Not helpful",
        FeedbackReason.OFFENSIVE: "Offensive or harmful",
        FeedbackReason.OTHER: "Other",
    },
    "mode": {mode: mode.capitalize() for mode in Mode},
}
