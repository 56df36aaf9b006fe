<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="{% block icon_url %}/static/icon.svg{% endblock %}">
  {% block head %}{% endblock %}
  <style>{{ stylesheet }}</style>
</head>
<body class="{% block body_class %}{% endblock %}">
  {% block header %}{% endblock %}
  <main class="container">{% block main %}{% endblock %}</main>
  {% block footer %}{% endblock %}
</body>
</html>
