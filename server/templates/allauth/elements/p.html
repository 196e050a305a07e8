{% load allauth %}<p class="text-muted-foreground [&_a]:link">{% slot %}{% endslot %}</p>
