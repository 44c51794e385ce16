{% extends "base.html" %}

{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:description" content="{{ message }}" />
{% endblock %}

{% block content %}
<main class="notice">
  <svg class="illustration" viewBox="0 0 240 130" aria-hidden="true">
    <rect class="slot" x="14" y="26" width="80" height="88" rx="18" transform="rotate(-9 54 70)" />
    <rect class="slot" x="146" y="26" width="80" height="88" rx="18" transform="rotate(9 186 70)" />
    <rect class="tile" x="74" y="10" width="92" height="104" rx="22" />
    <g class="icon" transform="translate(99 41) scale(1.75)">
      <path d="M20 10c0 5-5.5 10.2-8 12c-2.5-1.8-8-7-8-12a8 8 0 0 1 16 0" />
      <circle cx="12" cy="10" r="3" />
    </g>
  </svg>
  <h1>{{ title }}<span class="accent">.</span></h1>
  <p>{{ message }}</p>
  {% block action %}{% endblock %}
</main>
{% endblock %}
