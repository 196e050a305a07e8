{% include "portal/components/empty_state.html" with icon="icon-[search-x]" title="Nothing matches" text="Try other words, or fewer filters." action_url=request.path action_label="Clear filters" %}
