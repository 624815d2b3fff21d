{% from "console/macros.html" import csrf_field, icon %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Lemma</title>
  <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}">
  {% for stylesheet in ["tokens.css", "layout.css", "controls.css", "content.css"] %}
    <link rel="stylesheet" href="{{ url_for('console.static', filename=stylesheet) }}">
  {% endfor %}
  <script type="module" src="{{ url_for('console.static', filename='local-time.js') }}"></script>
</head>
<body>
  <header class="site-header">
    <span class="brand">
      <img src="{{ url_for('console.static', filename='logo.svg') }}" alt="" width="32" height="32">
      Lemma {% block site_name %}<span class="subtle">Support</span>{% endblock %}
    </span>
    {% if g.editor %}
      <nav aria-label="Sections">
        {% for endpoint, label in [("console.feedback.list_feedback", "Feedback"), ("console.help.list_articles", "Help articles")] %}
          <a href="{{ url_for(endpoint) }}" {% if endpoint.startswith(request.blueprint ~ ".") %}aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="{{ url_for('console.sign_out') }}">
        {{ csrf_field() }}
        <span class="subtle">{{ g.editor.email }}</span>
        <button class="button quiet">Sign out</button>
      </form>
    {% endif %}
  </header>
  <main class="{% block width %}{% endblock %}">
    {% if g.editor %}
      {% for message in get_flashed_messages() %}
        <p class="notice success" role="status">{{ icon("check") }}{{ message }}</p>
      {% endfor %}
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
</html>
