{% extends "base.html" %}

{% macro feature_row(feature, icon_path) %}
<li>
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_path }}" /></svg>
  <div>
    <strong>{{ feature.title }}</strong>
    <p class="secondary-text">{{ feature.description }}</p>
  </div>
</li>
{% endmacro %}

{% block title %}{{ title }}{% endblock %}

{% block metadata %}
<meta name="robots" content="noindex" />
<meta name="description" content="{{ text.description }}" />
<meta property="og:type" content="website" />
<meta property="og:site_name" content="Hindworth" />
<meta property="og:title" content="{{ title }}" />
<meta property="og:description" content="{{ text.description }}" />
{% if let Some(origin) = origin %}
<meta property="og:url" content="{{ origin }}/share?{{ query }}" />
<meta property="og:image" content="{{ origin }}/static/link-preview.png" />
<meta property="og:image:width" content="1200" />
<meta property="og:image:height" content="630" />
<meta property="og:image:alt" content="Hindworth" />
<meta name="twitter:card" content="summary_large_image" />
{% endif %}
{% endblock %}

{% block content %}
<section class="summary-card">
  {% if let Some(question) = question %}
  <h1>
    <span class="overline">{{ question.prefix }}</span>
    <span>{{ question.investment }}</span>
    <span>{{ question.period }}</span>
  </h1>
  <svg viewBox="0 0 320 48" fill="none" aria-hidden="true">
    <circle cx="9" cy="24" r="7" stroke="#fffdf8" stroke-width="3" />
    <path d="M28 24H264" stroke="#bdbbe0" stroke-width="3" stroke-linecap="round" stroke-dasharray="0 9" />
    <circle cx="296" cy="24" r="24" fill="#b5d6b4" />
    <text x="296" y="34" fill="#1e1d4f" font-family="'Source Serif 4', serif" font-size="30" font-weight="600" text-anchor="middle">?</text>
  </svg>
  <p>{{ text.answer_prompt }}</p>
  {% else %}
  <h1>{{ text.invalid_link_title }}</h1>
  <p>{{ text.invalid_link_message }}</p>
  {% endif %}
</section>

<a class="button" href="hindworth://share?{{ query }}">{{ text.open_app }}</a>

<section class="surface">
  <h2>{{ text.about_heading }}</h2>
  <ul class="features">
    {{ feature_row(text.prices_feature, "M4 4v16h16M8 15l4-5 3 3 5-6") }}
    {{ feature_row(text.work_time_feature, "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5l3 2") }}
    {{ feature_row(text.privacy_feature, "M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4") }}
  </ul>
  {% if links.app_store_url.is_some() || links.play_store_url.is_some() %}
  <div class="store-links">
    {% if let Some(url) = links.app_store_url %}
    <a class="button" href="{{ url }}">App Store</a>
    {% endif %}
    {% if let Some(url) = links.play_store_url %}
    <a class="button" href="{{ url }}">Google Play</a>
    {% endif %}
  </div>
  {% endif %}
</section>
{% endblock %}

{% block footer_links %}<a href="/privacy">{{ text.privacy_link }}</a>{% endblock %}
