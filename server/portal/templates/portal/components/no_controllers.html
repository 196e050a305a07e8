{% include "portal/components/empty_state.html" with icon="icon-[cpu]" title="No controllers yet" text="Import the point list in the Ringout app. Controllers appear here as soon as it syncs." %}
