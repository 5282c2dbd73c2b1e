{% extends "base.html" %}

{% block title %}{{ policy.title }}{% endblock %}

{% block content %}
<header class="policy-header">
  <h1>{{ policy.title }}</h1>
  <p class="secondary-text">{{ text.updated_on }} {{ updated_on }}</p>
</header>
<article class="surface">
  {% for section in policy.sections %}
  <section class="policy-section">
    <h2>{{ section.heading }}</h2>
    {% for paragraph in section.paragraphs %}
    <p>{{ paragraph }}</p>
    {% endfor %}
  </section>
  {% endfor %}
</article>
{% endblock %}
