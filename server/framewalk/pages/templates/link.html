{% extends "notice.html" %}

{% block action %}
<a class="button" href="{{ app_url }}">Open in Framewalk</a>
<p class="caption">needs the app on this phone</p>
{% endblock %}
