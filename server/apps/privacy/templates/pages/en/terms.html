{% extends "pages/legal_base.html" %}
{% block title %}Terms{% endblock %}
{% block content %}
<h1>Terms</h1>
<p class="muted">You accept these terms when you create an account. “We” means the operator of this Handsel service.</p>
<h2>Your account</h2>
<p>Handsel is for business use by adults. Use your real name, because it goes on the documents you sign. Anyone who can read your e-mail can sign in as you, so keep it safe. You can <a href="/delete-account">delete your account</a> at any time.</p>
<h2>Your content</h2>
<p>What you write and upload stays yours. You allow us to store it and show it to the people you share it with, and you confirm that you have the right to share it. You are responsible for the details about other people that you keep in your CRM.</p>
<h2>What is not allowed</h2>
<ul>
  <li>Spam, scams, and pretending to be someone else.</li>
  <li>Harassment, threats and hate.</li>
  <li>Sexually explicit content, and illegal goods, services or content.</li>
  <li>Malware, and collecting other members’ details in bulk.</li>
</ul>
<p>We don’t tolerate abusive members or objectionable content. You can block anyone, and report a message, an offer or a person. After a report, we may hide an offer or suspend an account. We tell its owner by e-mail, and they can ask us to look again.</p>
<h2>Signing</h2>
<p>When you agree to sign and enter your code, you sign the document electronically and intend to be bound by it. We record the evidence, and the other people on the document keep it even if you delete your account. Some documents need a stronger kind of signature, a witness or a notary: check what yours needs. We are not a party to it and give no legal advice.</p>
<h2>Buying and selling</h2>
<p>An order is an agreement between the buyer and the seller. Handsel records it and takes no payment. Paying, delivering, taxes and refunds are up to the two of you.</p>
<h2>The service</h2>
<p>We work to keep Handsel available but can’t promise that it always will be, so keep your own copies of important documents. As far as the law allows, we are not liable for indirect losses or for what other members do. Nothing here limits rights that the law gives you.</p>
<h2>Contact</h2>
<p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
