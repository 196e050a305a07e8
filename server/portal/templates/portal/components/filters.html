<form role="search" action="{{ request.path }}" hx-get="{{ request.path }}" hx-trigger="input delay:250ms, submit" hx-sync="this:replace"
      hx-target="#results" hx-select="#results" hx-swap="outerHTML" hx-replace-url="true" hx-indicator="#results"
      class="grid grid-cols-2 gap-3 md:grid-cols-4 xl:grid-cols-6 [&>:first-child]:col-span-full xl:[&>:first-child]:col-span-2">
  {% for field in filter_form.visible_fields %}{% include "components/field.html" %}{% endfor %}
  {% for field in filter_form.hidden_fields %}{{ field }}{% endfor %}
  {% if request.GET.week %}<input type="hidden" name="week" value="{{ request.GET.week }}">{% endif %}
</form>
