{% macro icon(name) -%}
  {% set paths = {
    "up": "m18 15-6-6-6 6",
    "down": "m6 9 6 6 6-6",
    "back": "m15 18-6-6 6-6",
    "forward": "m9 18 6-6-6-6",
    "add": "M5 12h14M12 5v14",
    "check": "M20 6 9 17l-5-5",
    "alert": "M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M12 8v4M12 16h.01",
  } %}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}

{% macro csrf_field() -%}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{# `maxlength` is turned off because browsers cut a longer paste without telling the editor. #}
{% macro form_field(field) -%}
  <div class="field">
    {{ field.label }}
    {% if field.errors %}
      {{ field(aria_invalid="true", aria_describedby=field.id ~ "-error", maxlength=false, **kwargs) }}
      <p class="field-error" id="{{ field.id }}-error" role="alert">{{ field.errors[0] }}</p>
    {% else %}
      {{ field(maxlength=false, **kwargs) }}
    {% endif %}
  </div>
{%- endmacro %}

{% macro timestamp(time) -%}
  <time datetime="{{ time.isoformat(timespec='seconds') }}">{{ time.strftime("%b %-d, %Y, %H:%M %Z") }}</time>
{%- endmacro %}

{% macro back_link(url, label) -%}
  <a class="back-link" href="{{ url }}">{{ icon("back") }}{{ label }}</a>
{%- endmacro %}

{% macro reason_badge(reason, labels) -%}
  {% set tones = {"offensive": "danger", "incorrect": "warning"} %}
  <span class="badge {{ tones.get(reason, '') }}">{{ labels.reason.get(reason, "No reason") }}</span>
{%- endmacro %}
