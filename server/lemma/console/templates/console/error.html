{% extends "console/base.html" %}
{% from "console/macros.html" import icon %}
{% set heading, advice = {
  400: ("This form has expired", "Go back, copy what you typed, reload the page and try again."),
  404: ("This page isn't here", "It may have been deleted, or the link may be incomplete."),
  413: ("That's too much text", "Go back and shorten it."),
  422: ("This link doesn't work", "It may be incomplete."),
  429: ("Too many tries", "Wait a few minutes, then sign in again."),
}.get(status_code, ("Something went wrong", "Reload the page to try again.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  <div class="empty-state">
    <span class="icon-tile">{{ icon("alert") }}</span>
    <h1>{{ heading }}</h1>
    <p class="lead">{{ advice }}</p>
    <a class="button" href="{{ url_for('console.show_start_page') }}">Go to the console</a>
  </div>
{% endblock %}
