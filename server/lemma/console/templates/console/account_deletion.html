{% extends "console/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block site_name %}{% endblock %}
{% block width %}medium{% endblock %}
{% block content %}
  <div>
    <h1>Delete your Lemma account</h1>
    <p class="lead">You can delete your account and its data at any time. This can't be undone.</p>
  </div>
  <section class="panel padded prose">
    <h2>In the app</h2>
    <ol>
      <li>Open Lemma and sign in.</li>
      <li>On the <strong>Chats</strong> screen, tap the gear to open <strong>Settings</strong>.</li>
      <li>Tap <strong>Delete account</strong> and confirm.</li>
    </ol>
  </section>
  <section class="panel padded prose">
    <h2>Without the app</h2>
    {% if support_email %}
      <p>
        Write to <a href="mailto:{{ support_email }}?subject=Delete%20my%20Lemma%20account">{{ support_email }}</a>
        from your account's email address and ask us to delete the account.
      </p>
    {% else %}
      <p>Install Lemma on any phone, sign in and follow the steps above.</p>
    {% endif %}
    <p>A guest account has no email address, so it can only be deleted on the phone that uses it.</p>
  </section>
  <section class="panel padded prose">
    <h2>What is deleted</h2>
    <ul>
      <li><strong>At once:</strong> your email address, sign-in details, settings, chats, feedback and usage history. You are signed out on every device.</li>
      <li><strong>Within 24 hours:</strong> your photos, recordings and created images.</li>
    </ul>
    <p>Deleting your account doesn't cancel a subscription bought through an app store. Cancel it there first.</p>
  </section>
{% endblock %}
