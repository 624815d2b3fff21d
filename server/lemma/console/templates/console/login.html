{% extends "console/base.html" %}
{% from "console/macros.html" import csrf_field, form_field %}
{% block title %}Sign in{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
  <div>
    <h1>Sign in</h1>
    <p class="lead">Review feedback on answers and keep Help up to date.</p>
  </div>
  <form class="stack" method="post">
    {{ csrf_field() }}
    {{ form_field(form.email, autocomplete="username", autofocus=not form.email.data) }}
    {{ form_field(form.password, autocomplete="current-password", autofocus=form.email.data != "") }}
    <button class="button primary">Sign in</button>
  </form>
  <p class="subtle">For support editors. A Lemma app account doesn't work here.</p>
{% endblock %}
