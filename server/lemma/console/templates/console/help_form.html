{% extends "console/base.html" %}
{% from "console/macros.html" import back_link, csrf_field, form_field, icon, timestamp %}
{% block title %}{{ "Edit article" if article else "New article" }}{% endblock %}
{% block content %}
  <div>
    {{ back_link(url_for(".list_articles"), "Help articles") }}
    <h1>{{ self.title() }}</h1>
  </div>
  {% if conflict == "edited" %}
    <p class="notice warning" role="alert">
      {{ icon("alert") }}Another editor saved this article while you were editing, so your text isn't saved yet. Add what you need from their version, then save again to replace it.
    </p>
    <section>
      <h2 class="label">Their version, {{ timestamp(article.updated_at) }}</h2>
      <div class="panel padded stack">
        <strong>{{ article.title }}</strong>
        <pre class="source" tabindex="0">{{ article.body }}</pre>
      </div>
    </section>
  {% elif conflict == "deleted" %}
    <p class="notice warning" role="alert">
      {{ icon("alert") }}Another editor deleted this article while you were editing. You can publish your text as a new article.
    </p>
  {% endif %}
  <div class="columns">
    <form class="stack" id="article-form" method="post"
          action="{{ url_for('.update_article', article_id=article.id) if article else url_for('.create_article') }}"
          data-preview-url="{{ url_for('.preview_body') }}" {{ "data-unsaved" if request.method == "POST" }}>
      {{ csrf_field() }}
      {{ form.version }}
      {{ form_field(form.title) }}
      {{ form_field(form.category) }}
      {{ form_field(form.body, rows=16) }}
      <p class="subtle">Markdown: <code>## Heading</code>, <code>**bold**</code>, <code>- list</code>, <code>[link](https://…)</code>, <code>$x^2$</code>. HTML and images aren't shown.</p>
      <div class="actions">
        <button class="button primary">{{ "Save" if article else "Publish" }}</button>
        <a class="button" href="{{ url_for('.list_articles') }}">Cancel</a>
        {% if article %}
          <a class="button quiet destructive" href="{{ url_for('.confirm_deletion', article_id=article.id) }}">Delete</a>
        {% endif %}
      </div>
    </form>
    <section class="field" aria-labelledby="preview-label">
      <h2 id="preview-label">Preview</h2>
      <p class="field-error" id="preview-error" role="alert" hidden>The preview isn't updating. Check your connection and that you are still signed in.</p>
      <div class="panel padded stack">
        <p class="article-title" id="preview-title">{{ form.title.data }}</p>
        <div class="prose" id="preview-body" tabindex="0">{{ form.body.data | markdown }}</div>
      </div>
    </section>
  </div>
  <script type="module" src="{{ url_for('console.static', filename='article-form.js') }}"></script>
{% endblock %}
