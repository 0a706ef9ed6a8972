{% extends "pages/base.html" %}
{% block head %}
<style>
  li { margin: 6px 0; }
  ul, ol { padding-left: 20px; }
  table { width: 100%; border-collapse: collapse; font-size: 15px; overflow-wrap: normal; }
  th, td { padding: 10px 0; border-top: 1px solid var(--border); text-align: left; vertical-align: top; }
  th { width: 36%; padding-right: 16px; font-weight: 600; }
  @media (max-width: 520px) {
    th, td { display: block; width: auto; }
    th { padding-bottom: 0; }
    td { padding-top: 2px; border-top: 0; }
  }
  .option { display: flex; align-items: center; gap: 12px; min-height: 44px; font-size: 16px; font-weight: 400; }
  .option input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--fill); }
  .button.danger { background: #bd2222; }
</style>
{% endblock %}
