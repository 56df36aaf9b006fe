{% extends "base.html" %}

{% block title %}Privacy · Corbel{% endblock %}

{% block main %}
<article class="subpage privacy">
  <h1>Privacy</h1>
  <p class="muted">Corbel is a site diary that design studios share with their clients. It has no advertising, analytics or cookies, and everything is encrypted in transit.</p>

  <h2>What is collected</h2>
  <dl>
    <dt>From studios</dt>
    <dd>Members’ email addresses and names, the addresses they invite, and what they enter: studio and client details, site addresses, visits, photos, drawings, approvals, snags, contractors’ details and fees. Location data is removed from photos; PDFs are kept as uploaded. Corbel never sees card details.</dd>
    <dt>From clients</dt>
    <dd>If you answer an approval: your decision, its time, any name and comment you give, and a scrambled form of your IP address.</dd>
    <dt>From everyone</dt>
    <dd>The server’s log records the IP address of each request. To limit abuse, a scrambled form of the email and IP address behind each sign-in, and of each invited address, is kept for about a day.</dd>
  </dl>

  <h2>Who sees it</h2>
  <p>A studio’s members see all of its records. Anyone with a project’s link sees what the studio shares there. Hidden visits, snag photos and contractors’ details are never on the link, and fees appear only if the studio turns them on. A client’s name and comment are visible to anyone with the link, and are emailed to the studio.</p>

  <h2>How to have it deleted</h2>
  <dl>
    <dt>Studio owners</dt>
    <dd>In the app, open Settings and choose Delete my data. Links and sign-ins stop at once. The studio’s records and files are erased within 30 days, usually within minutes.</dd>
    <dt>Members and former members</dt>
    <dd>Sign in and choose Delete my data. Your account, name and email address are removed at once. What you logged stays with the studio.</dd>
    <dt>Clients, contractors and people who were invited</dt>
    <dd>Ask the studio. It can delete the project, snag or invitation that names you, along with its files.</dd>
  </dl>
</article>
{% endblock %}
