"""Chooses the stand-in's reply to a prompt that no test has scripted."""

import re

from dev.model_server import sample_edits
from dev.model_server.ocr import read_photo_text
from lemma.answers import prompts
from lemma.chats.models import Mode
from lemma.inference.text import PromptMessage

SAMPLE_NOTE = "*This is a sample answer from the stand-in model.*"

ASK_SAMPLE = r"""A real model would answer your question here. An answer can hold:

- **Lists** with emphasis and `inline code`
- Formulas such as $T = 2\pi\sqrt{L/g}$
- Tables and code, like those below

| Length | Period |
| --- | --- |
| 0.25 m | 1.0 s |
| 1 m | 2.0 s |

```python
def get_period(length):
    return 2 * pi * sqrt(length / 9.81)
```"""

WRITE_SAMPLE = """Dear Sam,

A real model would write the text that you asked for here, in the tone and length that you named.

Kind regards,
Lemma"""

UNSOLVED_SAMPLE = (
    "The solver did not take this as a problem that it can solve exactly, so a real model would "
    "explain it here. Try an equation such as $3x - 4 = 11$."
)
CONTINUATION_SAMPLE = "and this sample continues the answer to its end."
UNREADABLE_PHOTO_SAMPLE = "I couldn't read this photo. Please take a clearer one."


def create_sample_reply(messages: list[PromptMessage]) -> str:
    system_prompt, question = messages[0].text, messages[-1]
    if question.text == prompts.CONTINUATION_REQUEST:
        return CONTINUATION_SAMPLE
    if solution := _find_enclosed_text("solution", system_prompt):
        return _relay_solution(solution, system_prompt)

    photo_text = "\n".join(map(read_photo_text, question.jpeg_images))
    if question.text == prompts.TRANSCRIPTION_PROMPT:
        return photo_text or prompts.UNREADABLE_PHOTO_MARKER
    if question.jpeg_images and not photo_text:
        return UNREADABLE_PHOTO_SAMPLE
    mode = next(
        (mode for mode, text in prompts.MODE_INSTRUCTIONS.items() if text in system_prompt),
        Mode.ASK,
    )
    if mode in prompts.MATERIAL_MODES:
        return _edit_material(mode, _find_enclosed_text("material", question.text) or photo_text)
    body = {Mode.ASK: ASK_SAMPLE, Mode.MATH: UNSOLVED_SAMPLE, Mode.WRITE: WRITE_SAMPLE}[mode]
    photo_note = f"Your photo reads: `{' '.join(photo_text.split())}`" if photo_text else ""
    return "\n\n".join(filter(None, [SAMPLE_NOTE, photo_note, body]))


def _relay_solution(solution: str, system_prompt: str) -> str:
    wrong_line = re.search(r"Line \d+, .+ is the first that does not follow\.", system_prompt)
    return f"{wrong_line[0]}\n\n{solution}" if wrong_line else solution


def _edit_material(mode: Mode, material: str) -> str:
    """Correct and Paraphrase have no sample note, since the app diffs their whole text."""
    if mode is Mode.CORRECT:
        return sample_edits.correct_text(material)
    if mode is Mode.PARAPHRASE:
        return sample_edits.paraphrase_text(material)
    if mode is Mode.SUMMARIZE:
        return f"{SAMPLE_NOTE}\n\n{sample_edits.summarize_text(material)}"
    return f"{SAMPLE_NOTE} A real model would translate:\n\n{material}"


def _find_enclosed_text(tag_name: str, text: str) -> str:
    """Return the content of the last such element."""
    matches = re.findall(rf"<({tag_name}_*)>\n(.*?)\n</\1>", text, re.DOTALL)
    return str(matches[-1][1]) if matches else ""
