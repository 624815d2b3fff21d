{% extends "console/base.html" %}
{% from "console/macros.html" import icon, reason_badge, timestamp %}
{% block title %}Feedback{% endblock %}

{% macro filter_link(name, value, label, count) %}
  <a href="{{ url_for('.list_feedback', **dict(selected, **{name: value})) }}"
     {% if selected[name] == value %}aria-current="true"{% endif %}>
    {{ label }} <span class="count">{{ "{:,}".format(count) }}</span>
  </a>
{% endmacro %}

{% block content %}
  <div>
    <h1>Feedback</h1>
    <p class="lead">Answers that people marked with a thumbs down, newest first.</p>
  </div>
  <div class="columns with-sidebar">
    <div class="filters">
      {% for name, options in labels.items() %}
        <nav aria-labelledby="{{ name }}-label">
          <h2 class="label" id="{{ name }}-label">{{ name | capitalize }}</h2>
          <div class="filter-options">
            {% if name != "status" %}{{ filter_link(name, none, "All", counts[name].total()) }}{% endif %}
            {% for value, label in options.items() %}
              {{ filter_link(name, value, label, counts[name][value]) }}
            {% endfor %}
          </div>
        </nav>
      {% endfor %}
    </div>
    <div class="stack">
      {% if items %}
        <ul class="panel rows" aria-label="Feedback">
          {% for item in items %}
            <li>
              <a class="row-link" href="{{ url_for('.show_feedback', feedback_id=item.feedback.id, **list_arguments) }}">
                <span class="metadata">
                  {{ reason_badge(item.feedback.reason, labels) }}
                  <span class="badge accent">{{ labels.mode[item.feedback.mode] }}</span>
                  {{ timestamp(item.feedback.created_at) }}
                </span>
                {% if item.turn %}
                  <strong class="single-line" dir="auto">{{ item.turn.question.text[:200] or "Photo" }}</strong>
                  {% if item.feedback.comment %}
                    <span class="single-line subtle" dir="auto">“{{ item.feedback.comment }}”</span>
                  {% endif %}
                {% else %}
                  <span class="subtle">The user deleted this chat.</span>
                {% endif %}
              </a>
            </li>
          {% endfor %}
        </ul>
      {% else %}
        <div class="panel empty-state">
          <span class="icon-tile">{{ icon("check") }}</span>
          {% if selected.reason or selected.mode %}
            <h2>Nothing matches these filters</h2>
            <a class="button" href="{{ url_for('.list_feedback', status=selected.status) }}">Clear filters</a>
          {% elif list_arguments.cursor %}
            <h2>No older feedback</h2>
          {% elif selected.status == "new" %}
            <h2>Nothing to review</h2>
            <p class="lead">New thumbs downs appear here.</p>
          {% else %}
            <h2>Nothing reviewed yet</h2>
            <p class="lead">Feedback that you mark as reviewed appears here.</p>
          {% endif %}
        </div>
      {% endif %}
      {% if list_arguments.cursor or next_cursor %}
        <nav class="actions" aria-label="Pages">
          {% if list_arguments.cursor %}
            <a class="button" href="{{ url_for('.list_feedback', **selected) }}">{{ icon("back") }}Newest</a>
          {% endif %}
          {% if next_cursor %}
            <a class="button" rel="next" href="{{ url_for('.list_feedback', cursor=next_cursor, **selected) }}">Older{{ icon("forward") }}</a>
          {% endif %}
        </nav>
      {% endif %}
    </div>
  </div>
{% endblock %}
