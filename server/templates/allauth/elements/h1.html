{% load allauth %}<h1 class="text-2xl font-bold">{% slot %}{% endslot %}</h1>
