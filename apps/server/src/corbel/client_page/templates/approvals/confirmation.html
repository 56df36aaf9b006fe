<dialog class="confirmation" aria-labelledby="confirmation-title" aria-describedby="confirmation-text">
  <form method="dialog">
    <h2 id="confirmation-title" dir="auto">Confirm your decision</h2>
    <p id="confirmation-text" class="muted">Your decision is final. It is recorded with the date and time, and sent to <bdi>{{ link.studio.name }}</bdi>.</p>
    <div class="button-row">
      <button class="button" autofocus>Cancel</button>
      <button class="button button-primary" type="button" data-confirm>Confirm</button>
    </div>
  </form>
</dialog>
<script type="module" src="/static/decision-confirmation.js"></script>
