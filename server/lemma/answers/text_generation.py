"""Generates a text answer, and checks it where the solver can."""

import logging
from dataclasses import replace

from lemma.answers import prompts
from lemma.answers.context import AnswerContext, create_prompt, read_photos
from lemma.answers.continuation import join_continuation
from lemma.answers.math_text import find_final_answer, format_solution
from lemma.answers.solving import format_problem, get_solver
from lemma.answers.writer import AnswerWriter
from lemma.chats.models import Mode
from lemma.errors import ErrorCode
from lemma.inference.errors import InferenceError
from lemma.inference.text import PromptMessage, Reply, TextModel, generate_reply
from lemma.observability import metrics
from lemma.solver.results import Solution

UNREADABLE_PHOTO_ANSWER = (
    "I couldn't read this photo. Take it again in good light, with the whole problem in the "
    "frame, or type the problem."
)

logger = logging.getLogger(__name__)


class TextGeneration:
    def __init__(self, model: TextModel, context: AnswerContext, writer: AnswerWriter) -> None:
        self._model = model
        self._context = context
        self._writer = writer

    def run(self) -> None:
        question = self._context.question
        if question.mode is Mode.MATH and question.attachment:
            self._answer_photo_problem()
        elif question.mode in (Mode.MATH, Mode.ASK) and not question.attachment:
            self._answer_problem(question.text)
        else:
            self._stream_reply(self._context)

    def _answer_photo_problem(self) -> None:
        question = self._context.question
        request = PromptMessage("user", prompts.TRANSCRIPTION_PROMPT, read_photos(question))
        transcription = generate_reply(self._model, [request], self._writer.cancellation)
        text = transcription.text.strip()
        if prompts.UNREADABLE_PHOTO_MARKER in text:
            self._writer.write_text(UNREADABLE_PHOTO_ANSWER)
        elif transcription.is_truncated:
            self._write_unsolved_answer()
        else:
            self._writer.write_transcription(text)
            self._answer_problem(format_problem(question.text, text))

    def _answer_problem(self, problem: str) -> None:
        if solution := get_solver().solve_problem(problem):
            self._write_solved_answer(problem, solution)
        else:
            self._write_unsolved_answer()

    def _write_unsolved_answer(self) -> None:
        reply = self._stream_reply(self._context)
        if self._context.question.mode is Mode.MATH:
            self._writer.content.step_corrections = get_solver().find_step_corrections(reply.text)

    def _write_solved_answer(self, problem: str, solution: Solution) -> None:
        """Keep the model's explanation only if its final answer agrees with the solver's."""
        self._writer.write_solution(solution)
        try:
            reply = self._stream_reply(self._context, solution)
        except InferenceError as error:
            logger.warning("using the solver's steps after %s: %s", error.code, error)
            final_answer = None
        else:
            final_answer = find_final_answer(reply.text)
            if reply.is_truncated and final_answer is None:
                return
        verdict = get_solver().check_answer(problem, final_answer) if final_answer else "missing"
        metrics.SOLVER_VERDICTS.labels(verdict).inc()
        if verdict != "correct":
            self._writer.write_text(format_solution(solution))
            self._writer.content.is_truncated = False
        self._writer.content.is_verified = True

    def _stream_reply(self, context: AnswerContext, solution: Solution | None = None) -> Reply:
        prompt = create_prompt(context, solution)
        try:
            for reply in self._model.stream_reply(prompt, self._writer.cancellation):
                text = join_continuation(context.text_prefix, reply.text) if reply.text else ""
                self._writer.write_text(text)
        except InferenceError as error:
            # The token count is an estimate, and the configured context size can be too high.
            if error.code is ErrorCode.CONTEXT_TOO_LONG and context.history:
                newer_half = context.history[(len(context.history) + 1) // 2 :]
                return self._stream_reply(replace(context, history=newer_half), solution)
            raise
        self._writer.content.is_truncated = reply.is_truncated
        return Reply(text, reply.is_truncated)
