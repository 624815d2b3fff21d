{% extends "console/base.html" %}
{% from "console/macros.html" import csrf_field, icon, timestamp %}
{% block title %}Help articles{% endblock %}
{% block width %}medium{% endblock %}

{% macro move_button(article, direction, is_disabled) %}
  <button class="button quiet icon-button" id="{{ direction }}-{{ article.id }}" form="move"
          formaction="{{ url_for('.move_article', article_id=article.id, direction=direction) }}"
          aria-label="Move {{ direction }}: {{ article.title }}" {{ "disabled" if is_disabled }}>
    {{ icon(direction) }}
  </button>
{% endmacro %}

{% block content %}
  <div class="page-header">
    <div>
      <h1>Help articles</h1>
      <p class="lead">The app lists them in this order.</p>
    </div>
    <a class="button primary" href="{{ url_for('.create_article') }}">{{ icon("add") }}New article</a>
  </div>
  {% for category, label in categories.items() %}
    <section>
      <h2 class="label">{{ label }}</h2>
      <ul class="panel rows">
        {% for article in articles if article.category == category %}
          <li class="article-row">
            <a class="row-link" href="{{ url_for('.edit_article', article_id=article.id) }}">
              <strong>{{ article.title }}</strong>
              <span class="subtle">Updated {{ timestamp(article.updated_at) }}</span>
            </a>
            {{ move_button(article, "up", loop.first) }}
            {{ move_button(article, "down", loop.last) }}
          </li>
        {% else %}
          <li class="padded subtle">No articles in this category yet.</li>
        {% endfor %}
      </ul>
    </section>
  {% endfor %}
  <form id="move" method="post">{{ csrf_field() }}</form>
{% endblock %}
