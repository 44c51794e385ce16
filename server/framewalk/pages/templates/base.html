<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#eef2f0" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121618" media="(prefers-color-scheme: dark)" />
    <title>{{ title }} · Framewalk</title>
    <meta property="og:site_name" content="Framewalk" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="{{ title }}" />
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/page.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="wordmark">framewalk<span class="accent">.</span></header>
    {% block content %}{% endblock %}
    <footer class="caption">walk there. frame it. fill your album.</footer>
  </body>
</html>
