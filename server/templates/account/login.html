{% extends "card_page.html" %}
{% block head_title %}Sign in{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Sign in" text="Use the address that your project lead invited." %}
  <form method="post" action="{% url 'account_login' %}" class="flex flex-col gap-4">
    {% csrf_token %}
    {{ redirect_field }}
    {% include "components/form_errors.html" %}
    {% include "components/field.html" with field=form.login label="Email" %}
    {% include "components/field.html" with field=form.password is_help_hidden=True %}
    <button class="button-primary mt-1">Sign in</button>
  </form>
  <div class="flex flex-col gap-1">
    <a href="{{ request_login_code_url }}" class="button"><span class="icon-[mail]"></span>Email me a code</a>
    <a href="{% url 'account_reset_password' %}{% querystring %}" class="text-link">Forgot your password?</a>
  </div>
{% endblock %}
{% block footer %}No account yet? Ask your project lead for an invitation.{% endblock %}
