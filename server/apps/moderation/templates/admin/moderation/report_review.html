{% extends "admin/change_form.html" %}

{% block extrastyle %}{{ block.super }}
<style>
  .snapshot .readonly { max-width: 720px; white-space: pre-wrap; overflow-wrap: anywhere; }
  .snapshot img { max-width: 320px; max-height: 320px; border-radius: 4px; }
  .submit-row button { padding: 10px 15px; }
</style>
{% endblock %}

{% block after_field_sets %}
<fieldset class="module aligned snapshot">
  <h2>What was reported</h2>
  {% if original.closed_at %}<div class="form-row">The copy was erased when the report was closed.</div>{% endif %}
  {% for label, text in original.snapshot %}
  <div class="form-row"><div class="flex-container"><label>{{ label }}:</label><div class="readonly" dir="auto">{{ text }}</div></div></div>
  {% endfor %}
  {% for file in report_files %}
  {% url "admin:download_report_file" file.id as file_url %}
  <div class="form-row"><div class="flex-container">
    <label>{{ file.attachment.width|yesno:"Photo,File,File" }}:</label>
    <a class="readonly" href="{{ file_url }}">{% if file.attachment.width %}<img src="{{ file_url }}" alt="{{ file.attachment.file_name }}">{% else %}{{ file.attachment.file_name }} ({{ file.attachment.size_bytes|filesizeformat }}){% endif %}</a>
  </div></div>
  {% endfor %}
</fieldset>
{% endblock %}

{% block submit_buttons_bottom %}
{% if resolution_buttons %}
<div class="submit-row">
  {% for value, label in resolution_buttons %}
  <button class="button" name="resolution" value="{{ value }}" formaction="{% url 'admin:close_report' original.id %}">{{ label }}</button>
  {% endfor %}
</div>
<p class="help">Each of these closes the report and erases its copy for good.</p>
{% endif %}
{% endblock %}
