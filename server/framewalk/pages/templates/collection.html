{% extends "base.html" %}

{% set byline = " by @" ~ collection.owner.handle if collection.owner.handle else "" %}
{% set description = photo_count_text ~ byline ~ (" · " if place_labels else "") ~ place_labels[:3] | join(" · ") %}

{% block head %}
<meta name="description" content="{{ description }}" />
<meta property="og:description" content="{{ description }}" />
<meta property="og:url" content="{{ collection.share_url }}" />
<meta property="og:image" content="{{ collection.poster_url }}" />
<meta property="og:image:type" content="image/jpeg" />
<meta property="og:image:width" content="{{ poster_size[0] }}" />
<meta property="og:image:height" content="{{ poster_size[1] }}" />
<meta property="og:image:alt" content="A collage of the photos in {{ title }}" />
<meta name="twitter:card" content="summary_large_image" />
<link rel="canonical" href="{{ collection.share_url }}" />
<link rel="stylesheet" href="/static/collection.css" />
{% endblock %}

{% block content %}
<main class="collection">
  <div class="heading">
    <p class="caption kicker">public collection · {{ photo_count_text }}</p>
    <h1><bdi>{{ title }}{% if has_full_stop %}<span class="accent">.</span>{% endif %}</bdi></h1>
    <p class="byline">
      {% if collection.owner.handle %}
      <span class="avatar" aria-hidden="true">{{ collection.owner.handle[:2] | upper }}</span>
      <strong>@{{ collection.owner.handle }}</strong>
      {% endif %}
      <span class="caption">{{ collection.created_at.strftime("%b %Y") }}</span>
    </p>
  </div>
  <a class="button" href="{{ app_url }}">Open in Framewalk</a>
  <div class="mosaic">
    {% for item in collection.items %}
    <figure>
      <a href="/media/{{ item.photo_path }}">
        <img
          src="/media/{{ item.photo_path }}?size={{ 'full' if loop.first else 'card' }}"
          alt="{{ item.framie_title or 'Photo ' ~ loop.index }}"
          loading="{{ 'eager' if loop.index <= 3 else 'lazy' }}"
        />
      </a>
      {% if item.framie_title or item.place_label %}
      <figcaption>
        <strong dir="auto">{{ item.framie_title or "" }}</strong>
        <span dir="auto">{{ item.place_label or "" }}</span>
      </figcaption>
      {% endif %}
    </figure>
    {% endfor %}
  </div>
</main>
{% endblock %}
