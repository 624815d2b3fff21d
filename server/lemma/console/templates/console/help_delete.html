{% extends "console/base.html" %}
{% from "console/macros.html" import csrf_field, icon %}
{% block title %}Delete this article?{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
  {% if has_conflict %}
    <p class="notice warning" role="alert">{{ icon("alert") }}Another editor has just changed this article, so it wasn't deleted.</p>
  {% endif %}
  <div>
    <h1>Delete this article?</h1>
    <p class="lead">“{{ article.title }}” will be removed from Help, and links to it in the app will say that it's no longer available. This can't be undone.</p>
  </div>
  <form class="actions" method="post">
    {{ csrf_field() }}
    <input type="hidden" name="version" value="{{ article.version }}">
    <button class="button danger">Delete article</button>
    <a class="button" href="{{ url_for('.edit_article', article_id=article.id) }}">Cancel</a>
  </form>
{% endblock %}
