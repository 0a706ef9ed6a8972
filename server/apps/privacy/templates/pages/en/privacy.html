{% extends "pages/legal_base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p class="muted">We store what Handsel needs in order to work. The app has no advertising, analytics or tracking, and we don’t sell your data.</p>
<h2>What we store</h2>
<table>
  <tr><th scope="row">Account</th><td>Your name, company, photo, language, time zone, settings, e-mail addresses and phone numbers, who you blocked, and when you accepted the terms.</td></tr>
  <tr><th scope="row">Devices</th><td>Each signed-in device’s name, system, installation ID, push token and time of last use.</td></tr>
  <tr><th scope="row">Chats</th><td>Messages, files, quick replies, and how far you have read. They are encrypted in transit, not end to end. We remove the location and other metadata from photos, unless you send them as files.</td></tr>
  <tr><th scope="row">Documents</th><td>Files, signers and signatures. The audit trail records who opened, signed or declined, with the name, address, time, device and IP address.</td></tr>
  <tr><th scope="row">Market and CRM</th><td>Your offers, orders, clients, deals and tasks. We handle no payments and store no payment details.</td></tr>
  <tr><th scope="row">Your contacts</th><td>With your permission, the app sends hashes of phone numbers and e-mail addresses to find people you know. We compare them and don’t store them. A contact that you import becomes a client in your CRM.</td></tr>
  <tr><th scope="row">Reports</th><td>Who reported what and why, with a copy of what was reported.</td></tr>
</table>
<h2>Who sees it</h2>
<ul>
  <li>Other members see your name, company, photo and active offers. People who already know one of your addresses or numbers can find you by it, unless you turn that off.</li>
  <li>A chat, a document or an order is seen by the people in it. Your CRM is seen only by you.</li>
  <li>When you order, the seller gets your primary e-mail address and a client card for you. When you send, sign or decline a document, the others on it see your address, device and IP address.</li>
  <li>Anyone who has a signed copy or its certificate can see who signed, and check that the file is genuine.</li>
  <li>Our moderators see what was reported, and no other private content.</li>
  <li>Our hosting, e-mail, text-message and push providers carry data for us. A push passes through Apple or Google with the sender’s name and the start of the message. “Hide message text” leaves the text out.</li>
</ul>
<h2>How long we keep it</h2>
<table>
  <tr><th scope="row">Your content</th><td>Until you delete it or your account. Documents that were sent for signing, and orders, are kept without a time limit.</td></tr>
  <tr><th scope="row">Codes and request counts</th><td>About a day, and only as hashes. We count requests by account, address and IP address to limit abuse.</td></tr>
  <tr><th scope="row">Exports and unused uploads</th><td>7 days.</td></tr>
  <tr><th scope="row">Devices</th><td>Until you sign out, or 180 days after their last use.</td></tr>
  <tr><th scope="row">Reports</th><td>The copy and the reporter’s words are erased when the report is closed. The reason and the outcome stay.</td></tr>
</table>
<h2>When you delete your account</h2>
{% include "pages/en/deletion_effects.html" %}
<h2>Your choices</h2>
<p>In Profile you can correct your details, export your data and delete your account. You can also <a href="/delete-account">delete it here</a>. For anything else, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>. You may also complain to your data protection authority.</p>
{% endblock %}
