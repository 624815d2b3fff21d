{% extends "console/base.html" %}
{% from "console/macros.html" import icon %}
{% block title %}Your session has ended{% endblock %}
{% block content %}
  <div class="empty-state">
    <span class="icon-tile">{{ icon("alert") }}</span>
    <h1>Your session has ended</h1>
    <p class="lead">Your change isn't saved yet. Keep this tab open, sign in again, then reload this tab to send it.</p>
    <a class="button primary" href="{{ url_for('console.sign_in') }}" target="_blank">Sign in in a new tab</a>
  </div>
{% endblock %}
