{% from "macros.html" import render_icon %}
<dialog class="viewer" aria-label="Photo viewer">
  <div class="viewer-bar">
    <p class="viewer-caption" aria-live="polite"></p>
    <form method="dialog">
      <button class="viewer-button" aria-label="Close" autofocus>{{ render_icon("M6 6l12 12M18 6 6 18") }}</button>
    </form>
  </div>
  <div class="viewer-track" tabindex="0" role="group" aria-label="Photos"></div>
  <button class="viewer-button viewer-previous" aria-label="Previous photo">{{ render_icon("m15 5-7 7 7 7") }}</button>
  <button class="viewer-button viewer-next" aria-label="Next photo">{{ render_icon("m9 5 7 7-7 7") }}</button>
</dialog>
<script type="module" src="/static/photo-viewer.js" fetchpriority="low"></script>
