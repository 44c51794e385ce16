{% extends "notice.html" %}

{% block action %}
<a class="button" href="{{ app_url }}">Open in Framewalk</a>
<p class="caption">works on a phone that has the app</p>
{% endblock %}
