{% extends "console/base.html" %}
{% from "console/macros.html" import back_link, csrf_field, icon, reason_badge, timestamp %}
{% block title %}Thumbs down{% endblock %}
{% block width %}medium{% endblock %}

{% macro image(part, description) %}
  {% set attachment = turn[part].attachment %}
  {% if attachment %}
    {% set url = url_for(".send_image", feedback_id=feedback.id, part=part) %}
    <a class="attachment" href="{{ url }}"><img src="{{ url }}" alt="{{ description }}"></a>
  {% endif %}
{% endmacro %}

{% block content %}
  {% set is_new = feedback.status == "new" %}
  <div>
    {{ back_link(url_for(".list_feedback", **list_arguments), "Feedback") }}
    <div class="page-header">
      <h1>Thumbs down</h1>
      <form method="post" action="{{ url_for('.set_status', feedback_id=feedback.id, new_status='reviewed' if is_new else 'new', **list_arguments) }}">
        {{ csrf_field() }}
        {% if is_new %}
          <button class="button primary">{{ icon("check") }}Mark as reviewed</button>
        {% else %}
          <button class="button">Mark as new</button>
        {% endif %}
      </form>
    </div>
  </div>
  <p class="metadata">
    {{ reason_badge(feedback.reason, labels) }}
    <span class="badge accent">{{ labels.mode[feedback.mode] }}</span>
    <span class="badge {{ 'success' if not is_new }}">{{ labels.status[feedback.status] }}</span>
    {{ timestamp(feedback.created_at) }}
  </p>
  {% if turn %}
    {% if feedback.comment %}
      <section>
        <h2 class="label">Comment</h2>
        <p class="panel padded plain-text" dir="auto">{{ feedback.comment }}</p>
      </section>
    {% endif %}
    <section>
      <h2 class="label">Question</h2>
      <div class="panel padded stack question">
        {{ image("question", "The user's photo") }}
        {% if turn.question.text %}<p class="plain-text" dir="auto">{{ turn.question.text }}</p>{% endif %}
        {% if turn.answer.photo_transcription %}
          <p class="plain-text subtle">Read from the photo: {{ turn.answer.photo_transcription }}</p>
        {% endif %}
        {% if turn.question.target_language %}
          <p class="subtle">Target language: {{ turn.question.target_language }}</p>
        {% endif %}
      </div>
    </section>
    <section>
      <h2 class="label">Answer</h2>
      <div class="panel padded stack">
        {{ image("answer", "The created image") }}
        {% if turn.answer.text %}
          <div class="prose" dir="auto" tabindex="0">{{ turn.answer.text | markdown }}</div>
        {% endif %}
        {% if turn.answer.solution %}
          <p class="metadata">
            {% if turn.answer.is_verified %}<span class="badge success">Checked</span>{% endif %}
            The solver's result: {{ turn.answer.solution.answerText }}
          </p>
        {% endif %}
        {% if turn.answer.status != "done" or turn.answer.is_truncated %}
          <p class="subtle">This answer is incomplete.</p>
        {% endif %}
      </div>
    </section>
  {% else %}
    <div class="panel empty-state">
      <span class="icon-tile">{{ icon("alert") }}</span>
      <h2>The user deleted this chat</h2>
      <p class="lead">Its question, answer and comment are no longer available.</p>
    </div>
  {% endif %}
{% endblock %}
