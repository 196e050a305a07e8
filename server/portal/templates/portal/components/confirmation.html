{# A dialog inside a form; the button with data-opens-dialog="dialog_id" opens it. #}
<dialog id="{{ dialog_id }}" aria-labelledby="{{ dialog_id }}-title" class="card w-[28rem] whitespace-normal text-left text-base text-foreground backdrop:bg-overlay/60">
  <h2 id="{{ dialog_id }}-title" class="card-title">{{ title }}</h2>
  <p class="mt-1.5 text-muted-foreground">{{ text }}</p>
  <div class="mt-5 flex flex-wrap justify-end gap-3">
    <button type="button" data-closes-dialog class="button">Cancel</button>
    <button class="button-primary" {% if name %}name="{{ name }}" value="{{ value }}"{% endif %}>{{ label }}</button>
  </div>
</dialog>
