{% extends "pages/base.html" %}
{% block head %}
<style>
  code { font-size: 13px; }
  .drop-zone { position: relative; margin: 24px 0 16px; padding: 28px 16px; border: 2px dashed var(--primary); border-radius: 16px; background: var(--tint); color: var(--primary); font-size: 17px; text-align: center; }
  .drop-zone:focus-within { outline: 2px solid var(--primary); outline-offset: 2px; }
  .drop-zone small { display: block; font-size: 14px; font-weight: 400; }
  .drop-zone input { position: absolute; inset: 0; width: 100%; opacity: 0; cursor: pointer; }
  .result { padding: 16px; border: 2px solid var(--tone, var(--border)); border-radius: 16px; }
  .result h2 { margin: 0; color: var(--tone); font-size: 20px; }
  .result p, .certificate p { margin: 4px 0 0; }
  .positive { --tone: var(--success); }
  .negative { --tone: var(--danger); }
  .certificate { padding: 12px 0; border-top: 1px solid var(--border); }
  .certificate a { display: inline-block; padding: 10px 0; font-weight: 600; }
</style>
<script type="module">
  const fileInput = document.querySelector('input[type=file]');
  const output = document.getElementById('output');

  function showResult(name, endedAt) {
    const result = document.getElementById(name).content.cloneNode(true);
    const time = result.querySelector('time');
    if (time) {
      const format = { dateStyle: 'long', timeStyle: 'long', timeZone: 'UTC' };
      time.textContent = new Date(endedAt).toLocaleString(document.documentElement.lang, format);
    }
    output.replaceChildren(result);
  }

  function appendFileDetail(tagName, text) {
    const line = Object.assign(document.createElement('p'), { className: 'muted' });
    line.append(Object.assign(document.createElement(tagName), { textContent: text }));
    output.firstElementChild.append(line);
  }

  async function verifyFile(file) {
    const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
    const sha256 = [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch('/verify/lookup', { method: 'POST', headers, body: JSON.stringify({ sha256 }) });
    if (!response.ok) return showResult(response.status === 429 ? 'rate-limited' : 'failed');

    const { match } = await response.json();
    showResult(match ? `${match.fileType}-${match.status}` : 'unknown', match?.endedAt);
    appendFileDetail('strong', file.name);
    appendFileDetail('code', `SHA-256 ${sha256}`);
  }

  fileInput?.addEventListener('change', async () => {
    showResult('checking');
    fileInput.disabled = true;
    await verifyFile(fileInput.files[0]).catch(() => showResult('failed'));
    fileInput.disabled = false;
    fileInput.value = '';
  });
</script>
{% endblock %}
